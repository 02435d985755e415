/** `code`, `message` and options.details are sent to the client. options.cause is only logged. */
export class HttpError extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
    this.details = options?.details;
  }
}

/** Replies with { code, message, details }, and hides the cause of an unexpected server error. */
export function handleError(error, request, reply) {
  const statusCode = error.statusCode ?? 500;
  const isServerError = statusCode >= 500;
  if (isServerError) {
    request.log.error(error);
  }
  if (isServerError && !(error instanceof HttpError)) {
    return reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
  }
  const { code, message, details } = error;
  return reply.code(statusCode).send({ code, message, details });
}
