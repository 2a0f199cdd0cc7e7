import {useState} from 'react';
import {useBooth} from '../../../context/BoothContext';
import {useTapFeedback} from '../../../context/useTapFeedback';
import {followCatalog} from '../../../domain/cart';
import {atCurrentPrices} from '../../../domain/lines';
import {stepExtras, type Step} from '../../../domain/orderSteps';
import type {Line, PricedLine, Reservation} from '../../../types/records';

export interface Extras {
  lines: readonly PricedLine[];
  /** The names of extras that no longer fit, since an edit reserved their copies. */
  reduced: readonly string[];
  step(step: Step): void;
}

/** The hand-over's own cart. It lives as long as the screen, and never touches the walk-up cart. */
export function useExtras(reservation: Reservation): Extras {
  const catalog = useBooth(booth => booth.catalog);
  const withFeedback = useTapFeedback();
  const [wanted, setWanted] = useState<readonly Line[]>([]);
  const {lines, changes} = followCatalog(
    atCurrentPrices(wanted, catalog),
    catalog,
  );
  return {
    lines,
    reduced: changes.map(change => change.name),
    step: step =>
      withFeedback(() =>
        setWanted(stepExtras(reservation, lines, step, catalog)),
      ),
  };
}
