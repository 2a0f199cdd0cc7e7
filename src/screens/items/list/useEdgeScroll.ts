import {useEffect, useState} from 'react';

const EDGE = {near: 30, never: -1e6};
const SETTLE_MS = 200;

/**
 * How near an edge a held row scrolls the list. Not at all for the first moment of a drag,
 * when the list still goes by the last row's position and would jump.
 */
export function useEdgeScroll(dragging: boolean): number {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!dragging) {
      return undefined;
    }
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [dragging]);
  return settled ? EDGE.near : EDGE.never;
}
