import type {Accent} from '../../theme/palette';

interface Verdict {
  word: 'matches' | 'over' | 'short';
  accent: Accent;
}

export function verdictOn(difference: number): Verdict {
  if (difference === 0) {
    return {word: 'matches', accent: 'success'};
  }
  return difference > 0
    ? {word: 'over', accent: 'warning'}
    : {word: 'short', accent: 'danger'};
}
