import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the test database, so that a test can cut the connection. */
export async function startTcpProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer((socket) => {
    sockets.add(socket);
    if (isConnected)
      pipeline(socket, connect(Number(port || 5432), hostname), socket, () =>
        sockets.delete(socket)
      );
    else socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    databaseUrl: url.toString(),
    disconnect() {
      isConnected = false;
      sockets.forEach((socket) => socket.destroy());
    },
    reconnect() {
      isConnected = true;
    },
  };
}
