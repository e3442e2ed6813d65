import express, { type Express, type Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import { CHECKPOINT_HEADER, ServerRefusal, type Page, type Receipt } from '../src/sync/protocol';
import { answerFailure } from './answerFailure';
import { DEFAULT_REQUESTS_PER_MINUTE, MAX_BODY_BYTES } from './limits';
import type { RecordStorage } from './recordStorage';
import { callerOf, recordsOf, sinceOf } from './requests';

function answer(response: Response, { checkpoint, ...body }: Page | Receipt): void {
  if (checkpoint) response.set(CHECKPOINT_HEADER, checkpoint);
  response.set('Cache-Control', 'no-store').json(body);
}

export function createApp(storage: RecordStorage, requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE): Express {
  const app = express().disable('x-powered-by').disable('etag');

  app.get('/health', async (_request, response) => {
    await storage.check();
    response.json({ status: 'ok' });
  });

  // Finding the key also turns away a caller with no token, before any body is read.
  const limitRate = rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    keyGenerator: (request) => callerOf(request).tokenHash,
    message: { reason: `A token makes at most ${requestsPerMinute} requests a minute.` },
  });
  const readJson = express.json({ limit: MAX_BODY_BYTES, type: () => true, inflate: false });

  app
    .route('/sync')
    .all(limitRate)
    .get(async (request, response) => {
      answer(response, await storage.read(callerOf(request), sinceOf(request)));
    })
    .put(readJson, async (request, response) => {
      answer(response, await storage.write(callerOf(request), recordsOf(request)));
    })
    .delete(async (request, response) => {
      await storage.erase(callerOf(request).tokenHash);
      response.status(204).end();
    })
    .all((_request, response) => {
      response.set('Allow', 'GET, PUT, DELETE');
      throw new ServerRefusal(405, 'Use GET, PUT or DELETE.');
    });

  app.use(() => {
    throw new ServerRefusal(404, 'The routes are /sync and /health.');
  });
  app.use(answerFailure);
  return app;
}
