/** What `getValue` returns for each type of column. Undefined leaves the cell empty. */
interface CellValues {
  text: string;
  /** A plain number, such as a count. */
  number: number;
  /** Fen, written as yuan. */
  money: number;
  /** Thousandths, written as units. */
  quantity: number;
  /** `YYYY-MM-DD`. */
  date: string;
  /** `YYYY-MM-DD HH:mm` in the shop's time zone, as `formatDateTime` returns it. */
  dateTime: string;
}

export type CellType = keyof CellValues;
export type CellValue = string | number | undefined;

export type SheetColumn<Row> = {
  [Type in CellType]: {
    heading: string;
    type: Type;
    getValue: (row: Row) => CellValues[Type] | undefined;
  };
}[CellType];

export interface Worksheet {
  name: string;
  /** Lines above the headings, such as the shop's name and the period. */
  titleLines?: string[];
  columns: { heading: string; type: CellType }[];
  rows: CellValue[][];
}

export function createColumn<Row, Type extends CellType = CellType>(
  heading: string,
  type: Type,
  getValue: (row: Row) => CellValues[Type] | undefined,
): SheetColumn<Row> {
  return { heading, type, getValue } as SheetColumn<Row>;
}

interface WorksheetSource<Row> extends Pick<Worksheet, 'name' | 'titleLines'> {
  /** A `false` column is left out, so that a permission can guard it. */
  columns: (SheetColumn<NoInfer<Row>> | false)[];
  rows: readonly Row[];
}

export function createWorksheet<Row>(source: WorksheetSource<Row>): Worksheet {
  const columns = source.columns.filter((column) => column !== false);
  const rows = source.rows.map((row) => columns.map((column) => column.getValue(row)));
  return { ...source, columns, rows };
}

/** A sheet whose rows are read while it is written, so that only one page is in memory. */
export interface PagedWorksheet extends Omit<Worksheet, 'rows'> {
  rows: AsyncIterable<CellValue[]>;
}

export function createPagedWorksheet<Row>({
  pages,
  ...source
}: Omit<WorksheetSource<Row>, 'rows'> & { pages: AsyncIterable<Row[]> }): PagedWorksheet {
  async function* readRows() {
    for await (const rows of pages) yield* createWorksheet({ ...source, rows }).rows;
  }
  return { ...createWorksheet<Row>({ ...source, rows: [] }), rows: readRows() };
}
