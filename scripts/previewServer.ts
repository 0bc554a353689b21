import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = 'dev/dist';

/** Serves the built preview on a free loopback port. */
export async function startPreviewServer() {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error(`${PREVIEW_DIRECTORY} does not exist; run "npm run build:preview" first`);
  }
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { baseURL: `http://127.0.0.1:${port}`, stopServer: () => server.close() };
}
