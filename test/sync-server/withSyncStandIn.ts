import type { NextFunction, Request, RequestHandler, Response } from 'express';
import { createApp } from '../../server/app';
import { createMemoryStorage } from './memoryStorage';

/** Answers `/sync` from memory, and leaves every other request to `others`. */
export function withSyncStandIn(others: RequestHandler) {
  const standIn = createApp(createMemoryStorage());
  return (request: Request, response: Response, next: NextFunction) =>
    (/^\/sync(\?|$)/.test(request.url) ? standIn : others)(request, response, next);
}
