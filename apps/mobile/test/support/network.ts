import { once } from 'node:events';
import { createServer, request as sendRequest, type RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { getServerUrl } from './setUpServer';

/** The connection between the app and the server. It records requests, and can inject a fault. */
export const network = {
  url: '',
  requests: [] as { method: string; url: string; headers: object; body: string }[],
  /** Answers instead of the server. */
  fault: null as RequestListener | null,
};

export function disconnectNetwork() {
  network.fault = (_request, response) => response.destroy();
}

export function restoreNetwork() {
  network.fault = null;
}

export function countRequests(url: string) {
  return network.requests.filter((request) => request.url === url).length;
}

export function setUpNetwork() {
  const proxy = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    network.requests.push({ method, url, headers, body });
    if (network.fault) return network.fault(request, response);

    sendRequest(getServerUrl() + url, { method, headers, agent: false }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers))
    )
      .on('error', () => response.destroy())
      .end(body);
  });

  beforeAll(async () => {
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    network.url = `http://127.0.0.1:${proxy.address().port}`;
  });
  beforeEach(() => {
    Object.assign(network, { requests: [], fault: null });
  });
  afterEach(() => proxy.closeAllConnections());
  afterAll(() => {
    proxy.close();
  });
}
