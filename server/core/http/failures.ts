import type { ErrorRequestHandler } from 'express';
import { invalid, Refusal, tooLarge } from '../errors';
import type { Log } from '../log';

interface LibraryError {
  type?: string;
  code?: string;
  status?: number;
  limit?: number;
  message?: string;
}

const NUL_IN_TEXT = ['22021', '22P05'];
const DATABASE_DOWN = /^(ECONNREFUSED|ECONNRESET|57P0[1-3]|08\d{3}|53300)$/;

function toRefusal(error: LibraryError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') {
    return tooLarge(`The request is over the limit of ${(error.limit ?? 0) / 2 ** 20} MB`);
  }
  if (error.type === 'entity.parse.failed') return invalid('The request is not valid JSON');
  if (NUL_IN_TEXT.includes(error.code ?? '')) return invalid('Text cannot hold a NUL character');
  if (error.status && error.status < 500) {
    return new Refusal(error.status, 'invalid', 'The request could not be read');
  }
  if (DATABASE_DOWN.test(error.code ?? '') || error.message?.startsWith('Connection terminated')) {
    return new Refusal(503, 'unavailable', 'The server is not available just now. Try again.');
  }
}

export const answerFailures =
  (log: Log): ErrorRequestHandler =>
  (err: LibraryError, request, response, _next) => {
    const refusal = toRefusal(err);
    if (!refusal) log.error({ err, method: request.method, path: request.path }, 'request failed');
    if (response.headersSent) return void response.destroy();
    const { status, code, message } =
      refusal ?? new Refusal(500, 'internal', 'Something went wrong on the server');
    response.status(status).type('json').json({ error: { code, message } });
  };
