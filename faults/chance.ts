import { createHash } from 'node:crypto';

/** A number from 0 up to 1 for each question. The same seed gives the same answers, in whatever order they are asked. */
export type Chance = (question: string) => number;

export function seeded(seed: string): Chance {
  return (question) =>
    createHash('sha256').update(`${seed}:${question}`).digest().readUInt32BE() /
    2 ** 32;
}
