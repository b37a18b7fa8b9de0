/** Returns a number in [0, 1). */
export type Random = () => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same history. */
export function createRandom(seed: string): Random {
  let value = [...seed].reduce((hash, character) => (hash * 131 + character.charCodeAt(0)) % MODULUS, 1) || 1;
  return () => {
    value = (value * MULTIPLIER) % MODULUS;
    return value / MODULUS;
  };
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new Error('items is empty');
  return item;
}
