import { writeFileSync } from 'node:fs';
import { TABLE_TYPES_FILE, tableTypes } from './tableTypes';

writeFileSync(TABLE_TYPES_FILE, await tableTypes());
