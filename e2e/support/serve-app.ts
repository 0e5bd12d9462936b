import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { listen } from '@server/http/listen';
import express from 'express';

import { BACKEND_PLACEHOLDER, BUILD_FOLDER } from './export-app';

const SCRIPTS = '/_expo/static/js/web';

/** Serves the exported app on a free port, pointed at the given backend. */
export function serveApp(backendUrl: string) {
  const site = express()
    .get(`${SCRIPTS}/:file`, async ({ params }, response) => {
      const script = await readFile(join(BUILD_FOLDER, SCRIPTS, basename(params.file)), 'utf8');
      response.type('js').send(script.replaceAll(BACKEND_PLACEHOLDER, backendUrl));
    })
    .use(express.static(BUILD_FOLDER))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD_FOLDER }));
  return listen(site, 0, '127.0.0.1');
}
