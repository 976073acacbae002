import {getDocumentProxy} from 'unpdf';

const MM_PER_POINT = 25.4 / 72;

/** Returns each page's width and its text in drawing order, with single spaces between text runs. */
export async function readPdfPages(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(
    Array.from({length: pdf.numPages}, async (_page, pageIndex) => {
      const page = await pdf.getPage(pageIndex + 1);
      const {items} = await page.getTextContent();
      return {
        widthMm: Math.round(page.view[2] * MM_PER_POINT),
        text: items
          .map(item => item.str)
          .join(' ')
          .replace(/\s+/g, ' '),
      };
    }),
  );
}
