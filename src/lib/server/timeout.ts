import {ServerError, toServerError} from './serverError';

const REQUEST_TIMEOUT_MS = 30_000;

/** Rejects only with a ServerError. A timeout does not abort `request`, which can still succeed. */
export function awaitRequest<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new ServerError('timeout')),
      timeoutMs,
    );
    void request
      .then(resolve, error => reject(toServerError(error)))
      .finally(() => clearTimeout(timeoutId));
  });
}
