function createEvent() {
  const handlers = new Set();
  const on = (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };
  return [on, (data) => handlers.forEach((handler) => handler(data))];
}

/** The local PushChannel. `receive` and `open` fire its events. */
export function createMemoryPushChannel(token = null) {
  const [onReceive, receive] = createEvent();
  const [onOpen, open] = createEvent();
  return {
    register: async () => token,
    unregister: async () => {},
    onReceive,
    onOpen,
    receive,
    open,
  };
}
