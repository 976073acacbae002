type ScanOutcome =
  | {
      /** "warning" was accepted but needs a look. "pending" has an update to follow. */
      status: 'accepted' | 'warning' | 'pending' | 'rejected';
      /** Translated text for the user. */
      message: string;
    }
  | {
      status: 'unknown';
      /** The item's code when it is only part of the scanned value, as in a scale label or a GS1 code. */
      itemCode?: string;
    };

/** The outcome of handling a scanned code. */
export type ScanResult = ScanOutcome & {
  /** Resolves after a server lookup, to null when the outcome stands. Never rejects. */
  update?: Promise<ScanResult | null>;
};

export const SCAN_TONES = {
  accepted: 'success',
  warning: 'warning',
  pending: 'neutral',
  rejected: 'danger',
  unknown: 'warning',
} as const;

/** Calls report with result, and again with its update. */
export function reportScanResult(
  result: ScanResult,
  report: (result: ScanResult) => void,
): void {
  report(result);
  void result.update?.then(update => update && report(update));
}
