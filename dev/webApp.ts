import type { RequestHandler } from 'express';
import type { Server } from 'node:http';
import { pathToFileURL } from 'node:url';
import type { Plugin } from 'vite';

/** Starts the page from the dev entry, which hands in a push channel. */
export const devEntry: Plugin = {
  name: 'dev-entry',
  transformIndexHtml: {
    order: 'pre',
    handler: (html, { server }) =>
      html.replace(
        '/main.ts',
        server ? `/@fs${pathToFileURL('dev/web/main.ts').pathname}` : '../dev/web/main.ts',
      ),
  },
};

/** The web app from source, with hot reloading. */
export async function openDevWebApp(http: Server) {
  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: 'vite.config.mts',
    logLevel: 'error',
    server: { middlewareMode: true, hmr: { server: http } },
    plugins: [devEntry],
  });
  const handler: RequestHandler = (request, response, next) => {
    // Hot reloading needs an inline script, and Vite expects its base path in the URL.
    response.removeHeader('Content-Security-Policy');
    request.url = request.originalUrl;
    vite.middlewares(request, response, next);
  };
  return { handler, close: () => vite.close() };
}
