import type {SheetCell} from './cells';

export type Column<Entry> = [
  heading: string,
  cellOf: (entry: Entry) => SheetCell,
];

/** What one sheet of the workbook holds. */
export interface Table {
  name: string;
  headings: string[];
  rows: SheetCell[][];
}

/** A column given as `false` is left out, for a feature that the event does not use. */
export function tableOf<Entry>(
  name: string,
  entries: readonly Entry[],
  columns: readonly (Column<Entry> | false)[],
): Table {
  const used = columns.filter(column => column !== false);
  const cellMakers = used.map(([, cellOf]) => cellOf);
  return {
    name,
    headings: used.map(([heading]) => heading),
    rows: entries.map(entry => cellMakers.map(cellOf => cellOf(entry))),
  };
}
