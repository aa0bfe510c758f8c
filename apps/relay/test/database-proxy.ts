import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { inject, onTestFinished } from 'vitest';

/** A TCP proxy to PostgreSQL. Stopping and starting it looks like a restart of the server. */
export async function startDatabaseProxy() {
  const url = new URL(inject('databaseUrl'));
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isStopped = false;

  const server = createServer((downstream) => {
    if (isStopped) return downstream.resetAndDestroy();
    const upstream = connect(target);
    for (const socket of [downstream, upstream]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
    }
    downstream.pipe(upstream).pipe(downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    stop() {
      isStopped = true;
      for (const socket of sockets) socket.destroy();
    },
    start() {
      isStopped = false;
    },
  };
}
