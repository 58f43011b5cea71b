const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Returns a seeded source of uniform values in (0, 1): the Park-Miller generator. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
