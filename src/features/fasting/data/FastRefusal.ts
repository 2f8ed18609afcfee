export type FastRefusalReason =
  | 'notFound'
  | 'alreadyOpen'
  | 'overlap'
  | 'startTooLate'
  | 'startTooEarly'
  | 'startBeforeMinimum'
  | 'outsideSeason'
  | 'endBeforeStart'
  | 'endInFuture'
  | 'notStarted'
  | 'alreadyStarted'
  | 'pauseUnavailable';

/** A write that the fasting rules forbid. Retrying with the same input fails again. */
export class FastRefusal extends Error {
  constructor(
    readonly reason: FastRefusalReason,
    /** The conflicting fast, for `alreadyOpen` and `overlap`. */
    readonly otherFastId: string | null = null,
  ) {
    super(`fast write refused: reason=${reason}, otherFastId=${otherFastId}`);
  }
}

export function isFastRefusal(error: unknown): error is FastRefusal {
  return error instanceof FastRefusal;
}
