export interface Sheet {
  name: string | null;
  /** The rows in which the header is searched. */
  firstRows: string[][];
  /** Passes every row to addRow, and yields to the event loop so that pushes are answered meanwhile. */
  readRows(addRow: (cells: string[]) => void): Promise<void>;
}
