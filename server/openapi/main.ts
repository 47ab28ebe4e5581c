import { writeFileSync } from 'node:fs';

import { DOCUMENT_PATH, generateDocument } from './document';

writeFileSync(DOCUMENT_PATH, JSON.stringify(generateDocument()));
