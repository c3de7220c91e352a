import type { RequestHandler } from 'express';
import type { Server } from 'node:http';
import { resolve } from 'node:path';

/** The web app from source, with hot reloading, entered through dev/web/main.ts. */
export async function openDevWebApp(http: Server) {
  const { createServer, normalizePath } = await import('vite');
  const entry = `/@fs/${normalizePath(resolve('dev/web/main.ts')).replace(/^\//, '')}`;
  const vite = await createServer({
    configFile: 'vite.config.mts',
    logLevel: 'error',
    server: { middlewareMode: true, hmr: { server: http } },
    plugins: [
      {
        name: 'dev-entry',
        transformIndexHtml: { order: 'pre', handler: html => html.replace('/main.ts', entry) },
      },
    ],
  });
  const handler: RequestHandler = (request, response, next) => {
    // Hot reloading needs an inline script, and Vite expects its base path in the URL.
    response.removeHeader('Content-Security-Policy');
    request.url = request.originalUrl;
    vite.middlewares(request, response, next);
  };
  return { handler, close: () => vite.close() };
}
