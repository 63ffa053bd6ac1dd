import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {OPENAPI_FILE, renderOpenApiDocument} from '../dev/openApiDocument.js';

test('openapi.json matches the output of npm run generate:openapi', async () => {
  expect(await readFile(OPENAPI_FILE, 'utf8')).toBe(renderOpenApiDocument());
});
