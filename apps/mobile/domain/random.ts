/** Returns a number in [0, 1). */
export type RandomFunction = () => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer (MINSTD) generator. Equal `seed` strings give equal sequences. */
export function createSeededRandom(seed: string): RandomFunction {
  let state = 1;
  for (const character of seed) {
    // A state of 0 would stay 0, so it is replaced by 1.
    state = ((state + character.charCodeAt(0)) * MULTIPLIER) % MODULUS || 1;
  }
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomFunction): Item[] {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffledItems[index], shuffledItems[swapIndex]] = [
      shuffledItems[swapIndex]!,
      shuffledItems[index]!,
    ];
  }
  return shuffledItems;
}
