export const MOVES = ['top', 'up', 'down', 'bottom'] as const;
export type Move = (typeof MOVES)[number];

/** The item whose place this move takes. Null when there is nowhere to go. */
export function targetOfMove(
  move: Move,
  itemId: string,
  itemIds: readonly string[],
): string | null {
  const from = itemIds.indexOf(itemId);
  const to = {top: 0, up: from - 1, down: from + 1, bottom: itemIds.length - 1};
  return to[move] === from ? null : (itemIds[to[move]] ?? null);
}
