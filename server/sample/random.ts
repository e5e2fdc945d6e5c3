import { makeId } from '@pli/domain/ids'

export type Random = ReturnType<typeof createRandom>

/** The same numbers for the same seed (Park and Miller's generator). Never for secrets. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1
  let state = ((Math.abs(seed) * 7919 + 104_729) % (modulus - 1)) + 1

  function between(least: number, most: number): number {
    state = (state * 48_271) % modulus

    return least + (state / modulus) * (most - least)
  }

  return {
    between,
    id: () => makeId(count => Uint8Array.from({ length: count }, () => between(0, 252))),
    pick: <T>(choices: readonly T[]): T => choices[Math.floor(between(0, choices.length))]!
  }
}
