import { createHash } from 'node:crypto';

/** Random choices that are the same for the same `seed`. */
export function createDice(seed) {
  let rolls = 0;
  const hex = () => createHash('md5').update(`${seed} ${rolls++}`).digest('hex');
  const random = () => parseInt(hex().slice(0, 12), 16) / 16 ** 12;
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  const chance = (odds) => random() < odds;
  return {
    random,
    between,
    chance,
    oneOf: (items) => items[between(0, items.length - 1)],
    someOf: (items, odds = 0.5) => items.filter(() => chance(odds)),
    uuid: () => hex().replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
}
