import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

/** Logs method, path, status and duration; never a header, query, body or address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        id: request.id,
        method: request.method,
        path: request.path,
      }),
      res: (response: Response) => ({statusCode: response.statusCode}),
      // handleError logs the cause of a failure.
      err: () => undefined,
    },
  });
}
