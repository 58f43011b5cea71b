import type {ErrorResponse} from './types';

/** A failed request. It holds no request data, so it cannot leak a token or a record. */
export class ApiError extends Error {
  constructor(
    /** Null when no usable response arrived: a network error or a timeout. */
    readonly status: number | null,
    /** Empty when the response did not come from the API, such as a proxy's 502. */
    readonly details: Partial<ErrorResponse> = {},
  ) {
    super(`API request failed (status ${status}, code ${details.code})`);
  }
}

export function hasStatus(
  error: unknown,
  ...statuses: number[]
): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    statuses.includes(error.status)
  );
}
