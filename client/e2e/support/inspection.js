import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Records every WebSocket frame and API request of `pages`. */
export function recordTraffic(pages) {
  const frames = [];
  const bodies = [];
  for (const page of pages) {
    page.on('websocket', (socket) => {
      const recordFrame = ({ payload }) => frames.push(Buffer.from(payload));
      socket.on('framesent', recordFrame).on('framereceived', recordFrame);
    });
    page.on('response', (response) => {
      const request = response.request();
      if (request.resourceType() !== 'xhr') return;
      bodies.push(Buffer.from(request.url()), request.postDataBuffer() ?? Buffer.alloc(0));
      if (response.status() !== 204) bodies.push(response.body());
    });
  }
  const readAll = async () =>
    Buffer.concat([...frames, ...(await Promise.all(bodies))]).toString('latin1');
  return { frames, readAll };
}

export function dumpServerDatabase(server) {
  const url = new URL(process.env.DATABASE_URL?.replace('+psycopg', '') ?? 'postgresql:///');
  url.pathname = server.databaseName;
  return execFileSync('pg_dump', ['--data-only', url.href], { encoding: 'utf8' });
}

export function readStoredBlobs({ blobDirectory }) {
  return readdirSync(blobDirectory).map((name) =>
    readFileSync(path.join(blobDirectory, name), 'latin1'),
  );
}

/** Returns `text` as plain text, as hex, and as base64 at each of its three alignments. */
export function listEncodings(text) {
  const bytes = Buffer.from(text);
  const base64Forms = [0, 1, 2].map((offset) =>
    bytes.subarray(offset).toString('base64').slice(0, -4),
  );
  return [text, bytes.toString('hex'), ...base64Forms];
}
