/** The outcome of handling a scanned code. */
export type ScanResult =
  | {
      status: 'accepted' | 'rejected';
      /** Translated text for the user. */
      message: string;
    }
  | {
      status: 'unknown';
      /** The item's code when it is only part of the scanned value, as in a scale label or a GS1 code. */
      itemCode?: string;
    };
