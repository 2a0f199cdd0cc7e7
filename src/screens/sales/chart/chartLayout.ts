import type {CardSpace} from '../../../components/useCardSpace';
import {GAP, TEXT_SIZE} from '../../../theme/metrics';
import {widthInEms} from '../../../utils/textWidth';

const TALLEST_BAR = 96;
const WIDEST_BAR = 44;
/** An hour of free hand-outs still shows as a sliver. */
const SHORTEST_BAR = 2;
/** How much of its slot a bar fills. */
const BAR_SHARE = 0.68;
const LABEL_GAP = 4;

export interface Bar {
  name: string;
  /** Empty for a gap, which has no bar. */
  amount: string;
  value: number;
}

/** `y` is the baseline. */
interface LabelSpot {
  x: number;
  y: number;
  textAnchor: 'start' | 'middle' | 'end';
}

export interface PlacedBar extends Bar {
  box: {x: number; y: number; width: number; height: number};
  nameAt: LabelSpot;
  amountAt: LabelSpot;
}

export interface ChartLayout {
  height: number;
  fontSize: number;
  bars: PlacedBar[];
}

interface Measures {
  width: number;
  fontSize: number;
  nameWidth: number;
  amountWidth: number;
  lengthOf(bar: Bar, longest: number): number;
}

function upright(
  bars: readonly Bar[],
  {width, fontSize, lengthOf}: Measures,
): ChartLayout {
  const slot = width / bars.length;
  const thickness = Math.min(slot * BAR_SHARE, WIDEST_BAR);
  const ground = fontSize + LABEL_GAP + TALLEST_BAR;
  const nameLine = ground + LABEL_GAP + fontSize;
  return {
    height: nameLine + LABEL_GAP,
    fontSize,
    bars: bars.map((bar, index) => {
      const x = slot * (index + 0.5);
      const height = lengthOf(bar, TALLEST_BAR);
      const y = ground - height;
      return {
        ...bar,
        box: {x: x - thickness / 2, y, width: thickness, height},
        nameAt: {x, y: nameLine, textAnchor: 'middle'},
        amountAt: {x, y: y - LABEL_GAP, textAnchor: 'middle'},
      };
    }),
  };
}

function sideways(
  bars: readonly Bar[],
  {width, fontSize, nameWidth, amountWidth, lengthOf}: Measures,
): ChartLayout {
  const slot = fontSize + GAP;
  const thickness = slot * BAR_SHARE;
  const x = nameWidth + GAP;
  return {
    height: slot * bars.length,
    fontSize,
    bars: bars.map((bar, index) => {
      const middle = slot * (index + 0.5);
      const y = middle + fontSize / 3;
      const length = lengthOf(bar, width - x - LABEL_GAP - amountWidth);
      return {
        ...bar,
        box: {x, y: middle - thickness / 2, width: length, height: thickness},
        nameAt: {x: nameWidth, y, textAnchor: 'end'},
        amountAt: {x: x + length + LABEL_GAP, y, textAnchor: 'start'},
      };
    }),
  };
}

/** Bars stand upright while their labels fit side by side, and lie down otherwise, so that no amount is dropped. */
export function chartLayout(
  bars: readonly Bar[],
  {width, textScale}: CardSpace,
): ChartLayout {
  const fontSize = TEXT_SIZE.tiny * textScale;
  const widest = (label: 'name' | 'amount'): number =>
    fontSize * Math.max(...bars.map(bar => widthInEms(bar[label])));
  const peak = Math.max(1, ...bars.map(bar => bar.value));
  const measures: Measures = {
    width,
    fontSize,
    nameWidth: widest('name'),
    amountWidth: widest('amount'),
    lengthOf: ({value}, longest) =>
      Math.max(SHORTEST_BAR, (value / peak) * longest),
  };
  const slot = Math.max(measures.nameWidth, measures.amountWidth) + LABEL_GAP;
  return (slot * bars.length <= width ? upright : sideways)(bars, measures);
}
