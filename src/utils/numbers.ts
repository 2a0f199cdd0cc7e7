export const MEGABYTE = 1024 * 1024;

const THOUSANDS = /\B(?=(\d{3})+$)/g;

/** Both languages group digits alike, and Intl is slow on Android, so this is by hand. */
function withSign(value: number, prefix: string, plus: string): string {
  const sign = value < 0 ? '−' : value > 0 ? plus : '';
  return sign + prefix + String(Math.abs(value)).replace(THOUSANDS, ',');
}

/** `1,800` */
export function formatCount(count: number): string {
  return withSign(count, '', '');
}

/** `+2`, `−1` */
export function formatDelta(delta: number): string {
  return withSign(delta, '', '+');
}

/** `¥1,800` */
export function formatYen(amount: number): string {
  return withSign(amount, '¥', '');
}

/** `+¥500`, `−¥500` */
export function formatYenDelta(amount: number): string {
  return withSign(amount, '¥', '+');
}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
