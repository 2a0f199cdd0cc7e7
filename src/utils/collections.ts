export function sumOf<T>(
  values: readonly T[],
  amountOf: (value: T) => number,
): number {
  return values.reduce((sum, value) => sum + amountOf(value), 0);
}

export function indexById<T extends {id: string}>(
  records: readonly T[],
): Map<string, T> {
  return new Map(records.map(record => [record.id, record]));
}

export function chunk<T>(values: readonly T[], size: number): T[][] {
  return Array.from({length: Math.ceil(values.length / size)}, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

/** By code unit, because `localeCompare` can stall on Android. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  convert: (value: From) => To,
): Record<Key, To> {
  const entries = Object.entries<From>(record).map(([key, value]) => [
    key,
    convert(value),
  ]);
  return Object.fromEntries(entries) as Record<Key, To>;
}

/** The first values whose sizes add up to no more than the limit. */
export function leadingWithin<T>(
  values: readonly T[],
  limit: number,
  sizeOf: (value: T) => number,
): T[] {
  let used = 0;
  const firstOver = values.findIndex(value => (used += sizeOf(value)) > limit);
  return values.slice(0, firstOver < 0 ? values.length : firstOver);
}
