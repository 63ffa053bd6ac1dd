import {writeFile} from 'node:fs/promises';
import {OPENAPI_FILE, renderOpenApiDocument} from './openApiDocument.js';

await writeFile(OPENAPI_FILE, renderOpenApiDocument());
