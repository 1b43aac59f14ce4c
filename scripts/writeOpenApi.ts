/** Writes docs/openapi.json from the routes and their wire schemas. */
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { version } from '../package.json';
import { ENDPOINTS } from '../api/src/routes';
import { describeApi } from '../api/src/http/openApi';

const filepath = 'docs/openapi.json';
const text = JSON.stringify(describeApi(ENDPOINTS, version));
writeFileSync(filepath, await format(text, { ...(await resolveConfig(filepath)), filepath }));
