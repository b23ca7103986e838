import { join } from 'node:path';

import { startHost } from './startHost';

void startHost({
  port: Number(process.env.PORT ?? 8090),
  webDir: join(__dirname, '../../../dist/web'),
  serverUrl: null,
}).then(({ url }) => console.log(`Parchi is at ${url}`));
