import {Refusal, StorageFull, type Problem} from '../../domain/errors';

const FULL = /database or disk is full/;
const PROBLEMS: readonly [RegExp, Problem][] = [
  [
    /file is not a database|disk image is malformed|malformed database schema|unsupported file format/,
    {code: 'databaseDamaged'},
  ],
  [/UNIQUE constraint failed: sales\.id/, {code: 'alreadySold'}],
  [/UNIQUE constraint failed/, {code: 'recordsDisagree'}],
  [/FOREIGN KEY constraint failed/, {code: 'notFound'}],
];

/** Goes by the message, which is all that the engines' errors have in common. */
export function inOurTerms(error: unknown): unknown {
  const message = String(error);
  if (FULL.test(message)) {
    return new StorageFull();
  }
  const known = PROBLEMS.find(([pattern]) => pattern.test(message));
  return known ? new Refusal(known[1]) : error;
}
