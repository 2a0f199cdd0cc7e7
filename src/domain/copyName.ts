import {leadingWithin} from '../utils/collections';
import {charactersOf} from '../utils/names';
import {MAX_NAME_LENGTH} from './limits';

/** The name gives way if the mark would make it too long. */
export function nameOfCopy(name: string, mark: string): string {
  const kept = leadingWithin(
    charactersOf(name),
    MAX_NAME_LENGTH - [...mark].length,
    character => [...character].length,
  );
  return kept.join('') + mark;
}
