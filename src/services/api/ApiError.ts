import { z } from 'zod';

import type { ErrorBody, FieldError } from './schema';

const NO_RESPONSE_STATUS = 0;

const errorBodySchema: z.ZodType<ErrorBody> = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.array(z.object({ field: z.string(), message: z.string() })),
});

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: FieldError[];

  constructor(status: number, { code, message, fieldErrors }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function createNetworkError(message: string): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, {
    code: 'network_error',
    message,
    fieldErrors: [],
  });
}

/** A `body` without the API's error shape came from a proxy, so the API was not reached. */
export function createResponseError(status: number, body: unknown): ApiError {
  const parsed = errorBodySchema.safeParse(body);
  return parsed.success
    ? new ApiError(status, parsed.data)
    : createNetworkError(`Status ${status} did not come from the API`);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later. */
export function isRetryableError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === NO_RESPONSE_STATUS ||
      error.status === 429 ||
      error.status >= 500)
  );
}
