/** F1, F5 and F10 to F12 stay with the browser. */
export const SHORTCUTS = {
  search: 'F2',
  editLine: 'F3',
  customer: 'F4',
  discount: 'F6',
  held: 'F7',
  heldBills: 'F8',
  tiles: 'F9',
  camera: 'Alt+C',
  createItem: 'Alt+N',
  table: 'Alt+O',
  quotation: 'Alt+Q',
  clear: 'Alt+X',
  newReturn: 'Alt+R',
  cashDrawer: 'Alt+S',
  print: 'Ctrl+P',
} as const;
