/** An error whose `code` and `message` are sent to the client. options.cause is only logged. */
export class HttpError extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** Replies with { code, message }, and hides the details of an unexpected server error. */
export function handleError(error, request, reply) {
  const statusCode = error.statusCode ?? 500;
  const isServerError = statusCode >= 500;
  if (isServerError) {
    request.log.error(error);
  }
  if (isServerError && !(error instanceof HttpError)) {
    return reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
  }
  return reply.code(statusCode).send({ code: error.code, message: error.message });
}
