/** The outcome of handling a scanned code. message is translated text for the user. */
export type ScanResult =
  {status: 'accepted' | 'rejected'; message: string} | {status: 'unknown'};
