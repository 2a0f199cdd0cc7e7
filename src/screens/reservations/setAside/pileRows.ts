import type {Claim, Pile} from '../../../domain/setAside';

/** With several piles on screen, each shows this many claims, so that no total is buried under names. */
const CLAIMS_IN_OVERVIEW = 5;

export type PileRow = {key: string; pile: Pile} & (
  | {kind: 'item'}
  | {kind: 'claim'; claim: Claim; last: boolean}
  | {kind: 'rest'; count: number}
);

/** The piles as one flat list, which can be virtualized. */
export function pileRows(piles: readonly Pile[], whole: boolean): PileRow[] {
  return piles.flatMap((pile): PileRow[] => {
    const {item, claims} = pile;
    const fits = whole || claims.length <= CLAIMS_IN_OVERVIEW + 1;
    const shown = fits ? claims : claims.slice(0, CLAIMS_IN_OVERVIEW);
    const rest: PileRow = {
      kind: 'rest',
      key: `${item.id} rest`,
      pile,
      count: claims.length - shown.length,
    };
    return [
      {kind: 'item', key: item.id, pile},
      ...shown.map((claim, place): PileRow => ({
        kind: 'claim',
        key: `${item.id} ${claim.reservation.id}`,
        pile,
        claim,
        last: place === claims.length - 1,
      })),
      ...(fits ? [] : [rest]),
    ];
  });
}
