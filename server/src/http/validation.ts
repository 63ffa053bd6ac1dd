import express from 'express';
import {z} from 'zod';
import {ApiError} from './errors.js';

export const MAX_BODY_BYTES = 1024 * 1024;

export const parseJsonBody = express.json({limit: MAX_BODY_BYTES});

export const nonNegativeIntegerSchema = z.int().min(0);

/** Converts decimal digits only; z.coerce would read an empty parameter as 0. */
function convertQueryInteger(value: unknown): unknown {
  return typeof value === 'string' && /^-?\d+$/.test(value)
    ? Number(value)
    : value;
}

export const queryIntegerSchema = z.preprocess(
  convertQueryInteger,
  nonNegativeIntegerSchema,
);

export const signedQueryIntegerSchema = z.preprocess(
  convertQueryInteger,
  z.int(),
);

/** Returns the parsed body or query, or throws a 400 that names each invalid field. */
export function parseRequest<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(
    ({path, message}) => `${path.join('.') || 'JSON body'}: ${message}`,
  );
  throw new ApiError('invalid_request', problems.join('; '));
}
