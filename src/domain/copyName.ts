import {charactersOf} from '../utils/names';
import {MAX_NAME_LENGTH} from './limits';

/** The name gives way if the mark would make it too long. */
export function nameOfCopy(name: string, mark: string): string {
  let length = [...mark].length;
  const kept = charactersOf(name).filter(
    character => (length += [...character].length) <= MAX_NAME_LENGTH,
  );
  return kept.join('') + mark;
}
