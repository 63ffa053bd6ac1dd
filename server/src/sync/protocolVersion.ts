import type {Request} from 'express';
import {z} from 'zod';
import {ApiError} from '../http/errors.js';
import {parseRequest} from '../http/validation.js';

export const PROTOCOL_VERSION_HEADER = 'Dhakir-Protocol-Version';

export const protocolHeadersSchema = z.object({
  [PROTOCOL_VERSION_HEADER]: z
    .enum(['1', '2'])
    .optional()
    .meta({description: 'Absent means 1. This document describes version 2.'}),
});

/** Returns the version that `request` names, or throws a 400. */
export function getProtocolVersion(request: Request): number {
  const headers = parseRequest(protocolHeadersSchema, {
    [PROTOCOL_VERSION_HEADER]: request.get(PROTOCOL_VERSION_HEADER),
  });
  return Number(headers[PROTOCOL_VERSION_HEADER] ?? 1);
}

/** Throws a 426 if a version above `requestVersion` has pushed to the account. */
export function assertVersionAccepted(
  requestVersion: number,
  accountVersion: number,
): void {
  if (requestVersion < accountVersion) {
    throw new ApiError(
      'upgrade_required',
      `This account requires ${PROTOCOL_VERSION_HEADER} ${accountVersion}; the request has ${requestVersion}.`,
    );
  }
}
