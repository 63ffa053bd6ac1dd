import type {NextFunction, Request, Response} from 'express';
import {isConnectionError} from '../database/isConnectionError.js';
import {ApiError} from './errors.js';
import {MAX_BODY_BYTES} from './validation.js';

/** Converts an error of express.json(), whose message can quote the body. */
function convertBodyError(error: Error): ApiError | undefined {
  switch ('status' in error ? error.status : undefined) {
    case 400:
      return new ApiError(
        'malformed_body',
        'The body is not a JSON object in the declared Content-Encoding.',
      );
    case 413:
      return new ApiError(
        'payload_too_large',
        `The body exceeds ${MAX_BODY_BYTES} bytes after decompression.`,
      );
    case 415:
      return new ApiError(
        'unsupported_encoding',
        'The charset or Content-Encoding of the body is not supported.',
      );
    default:
      return undefined;
  }
}

function convertError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable.');
  }
  return (
    convertBodyError(error) ??
    new ApiError('internal_error', 'The server failed to handle the request.')
  );
}

/** Omits the message and other fields, in which a library can quote user content. */
function describeError(error: Error): object {
  return {
    name: error.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm),
  };
}

export function handleError(
  error: Error,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status, code, message, details} = convertError(error);
  if (status >= 500) {
    request.log.error({code, cause: describeError(error)}, message);
  }
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  response.status(status).json({code, message, ...details});
}
