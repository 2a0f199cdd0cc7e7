import {useState} from 'react';
import {useBooth} from '../../../context/BoothContext';
import {followCatalog} from '../../../domain/cart';
import {atCurrentPrices} from '../../../domain/lines';
import {stepExtras} from '../../../domain/orderSteps';
import type {Line, PricedLine, Reservation} from '../../../types/records';
import {useStepFeedback, type OnStep} from '../useStepFeedback';

export interface Extras {
  lines: readonly PricedLine[];
  /** The names of extras that no longer fit, since an edit reserved their copies. */
  reduced: readonly string[];
  step: OnStep;
}

/** The hand-over's own cart. It lives as long as the screen, and never touches the walk-up cart. */
export function useExtras(reservation: Reservation): Extras {
  const catalog = useBooth(booth => booth.catalog);
  const [wanted, setWanted] = useState<readonly Line[]>([]);
  const {lines, changes} = followCatalog(
    atCurrentPrices(wanted, catalog),
    catalog,
  );
  return {
    lines,
    reduced: changes.map(change => change.name),
    step: useStepFeedback(step =>
      setWanted(stepExtras(reservation, lines, step, catalog)),
    ),
  };
}
