import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { memoize } from 'es-toolkit';

import { PROJECT_DIRECTORY } from '../content/content-paths';

const CACHE_CONTROL = 'max-age=3600';

interface CachedResponse {
  status: number;
  contentType: string;
  body: Buffer | string;
}

/** A production bundle holds no CSS, so the page gets the style sheet from Tailwind's CLI. */
const compileStyleSheet = memoize((): string =>
  execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'src/ui/global.css'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8', stdio: 'pipe' },
  ),
);

function toProductionHtml(html: string): string {
  return html
    .replace('dev=true', 'dev=false&minify=true')
    .replace('</head>', `<style>${compileStyleSheet()}</style></head>`);
}

async function fetchResponse(url: string): Promise<CachedResponse> {
  const response = await fetch(url);
  const contentType = response.headers.get('content-type') ?? 'application/octet-stream';
  const body = contentType.startsWith('text/html')
    ? toProductionHtml(await response.text())
    : Buffer.from(await response.arrayBuffer());
  return { status: response.status, contentType, body };
}

/**
 * Serves the preview as a minified production bundle, because `expo export` takes no entry but the
 * phone's. The dev server on `devPort` builds each file once, and later requests come from memory.
 */
export async function startProductionServer(port: number, devPort: number): Promise<Server> {
  const getResponse = memoize(fetchResponse);
  const server = createServer((request, response) => {
    getResponse(`http://localhost:${devPort}${request.url}`).then(
      ({ status, contentType, body }) =>
        response
          .writeHead(status, { 'content-type': contentType, 'cache-control': CACHE_CONTROL })
          .end(body),
      (error: unknown) => response.writeHead(502).end(String(error)),
    );
  });
  await once(server.listen(port, 'localhost'), 'listening');
  return server;
}
