import {readFile} from 'node:fs/promises';

/** Waits for the table row whose text contains name, and returns the text of its cells. */
export async function readRowCells(parent, name) {
  const row = parent.getByRole('row', {name});
  await row.waitFor();
  return row.getByRole('cell').allTextContents();
}

export async function captureDownload(page, trigger) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    trigger(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
