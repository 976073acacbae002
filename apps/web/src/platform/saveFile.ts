const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads `content` through the browser. */
export function saveFile(
  fileName: string,
  content: BlobPart,
  mimeType: string,
): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = fileName;
  link.click();
  // Safari reads the URL only after the user has allowed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
