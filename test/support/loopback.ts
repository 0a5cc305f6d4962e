import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

/** Serves a handler on a free loopback port until the test ends. */
export async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  servers.push(server);
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

export const replyingWith = (body, status = 200) =>
  listen((_request, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body)),
  );

afterEach(() => {
  servers.splice(0).forEach(server => server.close().closeAllConnections());
});
