import type {
  FileContent,
  Sheet,
} from 'write-excel-file/universal-single-thread';
import {NUMBER_ALIGNMENT, widthOf, type SheetCell} from './cells';
import type {Table} from './table';

export type WorkbookSheet = Sheet<FileContent>;

const COLUMN_MARGIN = 2;
const HEADING_STYLE = {
  fontWeight: 'bold',
  textColor: '#ffffff',
  backgroundColor: '#1e5bb8',
} as const;

/** A heading stands on the same side as what is under it. */
function headingCell(value: string, cells: readonly SheetCell[]): SheetCell {
  const first = cells.find(cell => cell !== null);
  const alignment = typeof first?.value === 'number' ? NUMBER_ALIGNMENT : {};
  return {value, ...alignment, ...HEADING_STYLE};
}

export function sheetOf({name, headings, rows}: Table): WorkbookSheet {
  const columns = headings.map((text, index) => {
    const cells = rows.map(row => row[index] ?? null);
    const heading = headingCell(text, cells);
    return {heading, width: widthOf([heading, ...cells]) + COLUMN_MARGIN};
  });
  return {
    sheet: name,
    data: [columns.map(({heading}) => heading), ...rows],
    columns: columns.map(({width}) => ({width})),
    stickyRowsCount: 1,
    orientation: 'landscape',
  };
}
