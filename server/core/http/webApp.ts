import express, { Router } from 'express';
import { join } from 'node:path';

/** Serves the built web app. Any address that is not a file is one of its screens. */
export function serveWebApp(root: string): Router {
  return Router()
    .use(
      '/assets',
      express.static(join(root, 'assets'), { immutable: true, maxAge: '1y', fallthrough: false }),
    )
    .use(express.static(root, { index: false }))
    .get('/{*screen}', (_request, response) =>
      response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } }),
    );
}
