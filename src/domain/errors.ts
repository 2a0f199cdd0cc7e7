/** Why a typed value can't be used. */
export type InputProblem =
  | {
      code:
        | 'required'
        | 'notANumber'
        | 'notWhole'
        | 'negative'
        | 'misplacedComma'
        | 'zero'
        | 'notADate';
    }
  | {code: 'tooLarge' | 'tooLong'; max: number};

export interface Shortage {
  code: 'onlyLeft';
  itemId: string;
  name: string;
  /** How many can be had. */
  count: number;
  /** How many more there would be without unpaid reservations. */
  reserved: number;
}

export type Problem =
  | InputProblem
  | Shortage
  | {code: 'heldByReservations'; itemId: string; name: string; count: number}
  | {code: 'belowZero'; name: string; count: number}
  | {
      code:
        | 'itemHidden'
        | 'itemHasHistory'
        | 'partOfSet'
        | 'partsFixed'
        | 'setInSet'
        | 'setHasNoStock';
      name: string;
    }
  | {code: 'quantityLimit' | 'totalLimit' | 'tooManyPhotos'; max: number}
  | {code: 'fileTooLarge'; maxBytes: number}
  | {code: 'backupBreaksRule'; name: string; rule: Problem}
  | {
      code:
        | 'notFound'
        | 'noLines'
        | 'repeatedItem'
        | 'totalChanged'
        | 'underpaid'
        | 'alreadySold'
        | 'alreadyVoided'
        | 'alreadyHandedOver'
        | 'reservationCancelled'
        | 'reservationChanged'
        | 'hotspotOutside'
        | 'noFloat'
        | 'recordsDisagree'
        | 'notAnImage'
        | 'photosDenied'
        | 'cameraDenied'
        | 'databaseDamaged'
        | 'databaseNewer'
        | 'backupForeign'
        | 'backupTruncated'
        | 'backupDamaged'
        | 'backupWrapped'
        | 'backupRepacked'
        | 'backupTooLarge'
        | 'backupNewer';
    };

/** The app declined to do something, for a reason that it can put into words. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.code);
    this.name = 'Refusal';
    this.problem = problem;
  }
}

export class StorageFull extends Error {
  constructor() {
    super('The device has no room left');
    this.name = 'StorageFull';
  }
}

export function refuse(problem: Problem): never {
  throw new Refusal(problem);
}

export function found<T>(record: T | null | undefined): T {
  return record ?? refuse({code: 'notFound'});
}

export function problemOf(error: unknown): Problem | null {
  return error instanceof Refusal ? error.problem : null;
}
