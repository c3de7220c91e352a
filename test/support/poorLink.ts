import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { ApiClient } from '../../dev/apiClient';
import { test as base } from './browser';

/**
 * A proxy between one browser and the server. `link.fault(request)` may answer 'lose reply',
 * 'cut' or 'fail'. While the link is down only the app's own files pass, as from an installed app.
 */
async function openLink(serverAddress) {
  const { hostname, port } = new URL(serverAddress);
  const tunnels = new Set();
  let down = false;

  const proxy = createServer((request, response) => {
    const fault = request.url.startsWith('/app') ? undefined : down ? 'cut' : link.fault(request);
    if (fault === 'cut') return request.socket.destroy();
    if (fault === 'fail') return response.writeHead(500, { 'x-roadstead': '1' }).end();
    const { method, url: path, headers } = request;
    const onward = forward({ hostname, port, method, path, headers }, answer => {
      if (fault === 'lose reply') return answer.resume().on('end', () => request.socket.destroy());
      // On a reused connection Chromium would repeat a broken request by itself, hiding the fault.
      answer.pipe(
        response.writeHead(answer.statusCode, { ...answer.headers, connection: 'close' }),
      );
    });
    request.pipe(onward.on('error', () => request.socket.destroy()));
    response.on('close', () => response.writableEnded || onward.destroy());
  });

  proxy.on('upgrade', ({ url, headers }, browser) => {
    if (down) return browser.destroy();
    const server = connect(Number(port), hostname);
    const lines = Object.entries(headers).map(header => header.join(': '));
    server.write([`GET ${url} HTTP/1.1`, ...lines, '\r\n'].join('\r\n'));
    const cut = () => [browser, server].forEach(end => end.destroy());
    tunnels.add(cut);
    browser.on('error', cut).pipe(server.on('error', cut)).pipe(browser);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const link = {
    address: `http://127.0.0.1:${proxy.address().port}`,
    fault: () => undefined,
    goDown() {
      down = true;
      tunnels.forEach(cut => cut());
    },
    comeUp: () => void (down = false),
    close() {
      link.goDown();
      proxy.close().closeAllConnections();
    },
  };
  return link;
}

/** Adds `link`, whose `open(person, path)` gives a page that reaches the server only through it. */
export const test = base.extend({
  link: async ({ roadstead, open }, use) => {
    const link = await openLink(roadstead.address);
    link.open = ({ token, teamId }, path) =>
      open(new ApiClient(link.address, token, teamId), path, { baseURL: link.address });
    await use(link);
    link.close();
  },
});
