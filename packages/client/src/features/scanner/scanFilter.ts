import {getCodeKey, type ScannedCode} from '@counterfoil/domain/barcodes';

/** Longer than a detection gap caused by blur or refocusing, and shorter than presenting the next item. */
export const CODE_ABSENCE_MS = 700;

export type ScanFilter = (
  detectedCodes: readonly ScannedCode[],
  frameTimeMs: number,
) => ScannedCode[];

/**
 * Returns a filter that passes a code once each time it enters the camera's
 * view. Call it for every analyzed frame, including frames without a code. Only
 * those frames count as absence, so a paused camera or a blocked JavaScript
 * thread never repeats a code that stayed in view.
 */
export function createScanFilter(): ScanFilter {
  /** Maps a code key to the time of the first frame that missed it, or to null while it is visible. */
  const missingSinceByKey = new Map<string, number | null>();

  return (detectedCodes, frameTimeMs) => {
    const codesByKey = new Map(
      detectedCodes.map(code => [getCodeKey(code.value), code]),
    );
    const newCodes = [...codesByKey]
      .filter(([key]) => !missingSinceByKey.has(key))
      .map(([, code]) => code);

    for (const [key, missingSinceMs] of missingSinceByKey) {
      if (missingSinceMs === null) {
        missingSinceByKey.set(key, frameTimeMs);
      } else if (frameTimeMs - missingSinceMs >= CODE_ABSENCE_MS) {
        missingSinceByKey.delete(key);
      }
    }
    for (const key of codesByKey.keys()) {
      missingSinceByKey.set(key, null);
    }
    return newCodes;
  };
}
