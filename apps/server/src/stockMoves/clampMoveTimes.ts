import type {StockMove} from '@counterfoil/domain/schemas';

/** Above the error of a device clock that was corrected from the server's. */
const MAX_CLOCK_LEAD_MS = 10_000;

/**
 * Dates a move from a fast clock at now. A count among them keeps only its delta: its order
 * among the other moves is unknown, and a count in the future would cancel every sale until then.
 */
export function clampMoveTimes<Move extends StockMove>(
  moves: readonly Move[],
  now: string,
): Move[] {
  const maxTime = new Date(Date.parse(now) + MAX_CLOCK_LEAD_MS).toISOString();
  return moves.map(move =>
    move.at > maxTime ? {...move, at: now, countedQty: null} : move,
  );
}
