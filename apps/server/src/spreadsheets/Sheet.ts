/** A "date" cell holds an IsoDate, and an "amount" or "number" cell a Decimal. */
export type CellType = 'text' | 'date' | 'amount' | 'number';

export type SheetColumn<Row> = [
  header: string,
  type: CellType,
  getValue: (row: Row) => string | null | undefined,
];

export interface Sheet<Row> {
  /** At most 27 characters, and no text from users. */
  title: string;
  columns: SheetColumn<Row>[];
  rows: AsyncIterable<Row>;
}
