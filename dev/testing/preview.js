import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const DEV_DIRECTORY = path.join(__dirname, '..');

function exportPreview() {
  execFileSync('npm', ['run', 'export'], { cwd: DEV_DIRECTORY });
  return path.join(DEV_DIRECTORY, 'dist');
}

/**
 * Playwright's global set-up: exports the browser preview, unless PREVIEW_DIRECTORY names an
 * earlier export, and serves it on a free port.
 */
export default async function servePreview() {
  process.env.PREVIEW_DIRECTORY ??= exportPreview();
  const server = createServer(sirv(process.env.PREVIEW_DIRECTORY, { single: true, maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
