import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type {z} from 'zod';
import {
  deleteDataQuerySchema,
  deleteDataResponseSchema,
} from '../src/account/schemas.js';
import {
  refreshTokenRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
  tokenPairSchema,
} from '../src/auth/schemas.js';
import {healthResponseSchema} from '../src/health/schemas.js';
import {apiErrorSchema} from '../src/http/errors.js';
import {protocolHeadersSchema} from '../src/sync/protocolVersion.js';
import {
  epochMismatchErrorSchema,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../src/sync/schemas.js';

export const OPENAPI_FILE = new URL('../openapi.json', import.meta.url);

function describeBody(schema: z.ZodType): RouteConfig['request'] {
  return {body: {required: true, content: {'application/json': {schema}}}};
}

function describeResponse(
  description: string,
  schema: z.ZodType,
): ResponseConfig {
  return {description, content: {'application/json': {schema}}};
}

const security = [{accessToken: []}];
const headers = protocolHeadersSchema;
const errorResponse = describeResponse('A coded error.', apiErrorSchema);
const epochMismatchResponse = describeResponse(
  'dataEpoch is not the current epoch.',
  epochMismatchErrorSchema,
);

const ROUTES: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/apple',
    operationId: 'signIn',
    summary: 'Start a session with an Apple identity',
    request: describeBody(signInRequestSchema),
    responses: {200: describeResponse('The session.', signInResponseSchema)},
  },
  {
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    request: describeBody(refreshTokenRequestSchema),
    responses: {200: describeResponse('The new tokens.', tokenPairSchema)},
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'End the session of a refresh token',
    request: describeBody(refreshTokenRequestSchema),
    responses: {204: {description: 'The session does not exist any more.'}},
  },
  {
    method: 'post',
    path: '/sync/push',
    operationId: 'pushRecords',
    summary: 'Store changed records',
    security,
    request: {headers, ...describeBody(pushRequestSchema)},
    responses: {
      200: describeResponse('The records not stored.', pushResponseSchema),
      409: epochMismatchResponse,
    },
  },
  {
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullRecords',
    summary: 'Read the records changed since a cursor',
    security,
    request: {headers, query: pullQuerySchema},
    responses: {
      200: describeResponse('One page, in revision order.', pullResponseSchema),
      409: epochMismatchResponse,
    },
  },
  {
    method: 'delete',
    path: '/me/data',
    operationId: 'deleteData',
    summary: 'Delete the records that were received before the user asked',
    description:
      'Protocol version 1 sends only requestedAt, in epoch milliseconds, and receives 204.',
    security,
    request: {headers, query: deleteDataQuerySchema},
    responses: {
      200: describeResponse(
        'The records are deleted.',
        deleteDataResponseSchema,
      ),
    },
  },
  {
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Delete the account and revoke Apple's token",
    security,
    responses: {204: {description: 'The account is deleted.'}},
  },
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database responds and is migrated',
    responses: {
      200: describeResponse('The database responds.', healthResponseSchema),
    },
  },
];

/** Returns the content of openapi.json. */
export function renderOpenApiDocument(): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of ROUTES) {
    registry.registerPath({
      ...route,
      responses: {...route.responses, default: errorResponse},
    });
  }
  const generator = new OpenApiGeneratorV31(registry.definitions);
  const document = generator.generateDocument({
    openapi: '3.1.0',
    info: {title: 'Dhakir API', version: '2.0.0'},
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
