import type { ErrorRequestHandler } from 'express';
import { ServerRefusal } from '../src/sync/protocol';
import { MAX_BODY_BYTES } from './limits';

/** Express's body parser gives its errors a status. Their messages can quote the body, so they are not passed on. */
function refusalOf(error: Error & { status?: number }): ServerRefusal | null {
  if (error instanceof ServerRefusal) return error;
  if (error.status === 413) return new ServerRefusal(413, `A request holds at most ${MAX_BODY_BYTES} bytes.`);
  if (error.status && error.status < 500) return new ServerRefusal(400, 'The body is not a JSON object.');
  return null;
}

export const answerFailure: ErrorRequestHandler = (error: Error, request, response, _next) => {
  const refusal = refusalOf(error);
  if (!refusal) {
    // The message alone: a database error's other fields can hold the row that it is about.
    console.error(`${request.method} ${request.path} failed: ${error.message}`);
    response.status(503).json({ reason: 'The server cannot answer now. Try again later.' });
    return;
  }
  if (refusal.status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(refusal.status).json({ reason: refusal.message });
};
