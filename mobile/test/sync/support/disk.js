/** A device's storage, which outlives its apps. `capacity` is in characters. */
export function createDisk() {
  const disk = { items: new Map(), capacity: Infinity, isBroken: false };

  disk.used = () => [...disk.items].reduce((sum, [key, text]) => sum + key.length + text.length, 0);

  disk.keysWith = (part) => [...disk.items.keys()].filter((key) => key.includes(part));

  function put([key, text]) {
    const growth = text.length - (disk.items.get(key)?.length ?? -key.length);
    if (disk.capacity < Infinity && growth > 0 && disk.used() + growth > disk.capacity)
      throw new Error('The disk is full.');
    disk.items.set(key, text);
  }

  /**
   * AsyncStorage for one run of the app. As on a phone, calls take time and run in order; as in a
   * browser, a `multiSet` that runs out of room keeps what it has written.
   */
  disk.open = (schedule) => {
    const slowly =
      (work) =>
      (...inputs) =>
        new Promise((resolve) => schedule(resolve, 2)).then(() => {
          if (disk.isBroken) throw new Error('The disk does not answer.');
          return work(...inputs);
        });
    return {
      getAllKeys: slowly(() => [...disk.items.keys()]),
      getItem: slowly((key) => disk.items.get(key) ?? null),
      multiSet: slowly((pairs) => pairs.forEach(put)),
      multiRemove: slowly((keys) => keys.forEach((key) => disk.items.delete(key))),
    };
  };

  return disk;
}
