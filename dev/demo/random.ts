export interface Random {
  /** From 0 up to, but not including, 1. */
  next(): number;
  between(low: number, high: number): number;
  pick<T>(choices: readonly T[]): T;
  /** Shaped like a version 4 uuid. */
  id(): string;
}

/** A Lehmer generator. Its products stay below 2^53, so they are exact. */
function stream(seed: string, factor: number, modulus: number): () => number {
  let state = 1;
  for (const letter of `${seed}...`) {
    state = ((state + letter.charCodeAt(0)) * factor) % modulus || 1;
  }
  return () => {
    state = (state * factor) % modulus;
    return state / modulus;
  };
}

/** Two streams are added so that the ids of different seeds never run into each other. */
export function createRandom(seed: string): Random {
  const first = stream(seed, 40_014, 2_147_483_563);
  const second = stream(seed, 40_692, 2_147_483_399);
  const next = (): number => (first() + second()) % 1;
  const hex = (digits: number): string =>
    Math.floor(next() * 16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  return {
    next,
    between: (low, high) => low + next() * (high - low),
    pick: choices => choices[Math.floor(next() * choices.length)]!,
    id: () =>
      [hex(8), hex(4), `4${hex(3)}`, `a${hex(3)}`, hex(6) + hex(6)].join('-'),
  };
}
