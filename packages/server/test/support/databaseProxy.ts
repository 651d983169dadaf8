// A loopback TCP proxy that simulates network faults in front of PostgreSQL.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

function getUpstreamAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  // A host that is a directory names a Unix socket.
  return host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
}

export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let mode = 'forward';

  function trackSocket(socket) {
    sockets.add(socket);
    return socket
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  }

  const server = createServer(client => {
    trackSocket(client);
    if (mode === 'cut') client.destroy();
    if (mode !== 'forward') return;
    const upstream = trackSocket(connect(getUpstreamAddress(databaseUrl)));
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  url.host = `127.0.0.1:${server.address().port}`;

  function cutConnections() {
    mode = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    cutConnections,
    /** Drops all traffic. The open connections never recover, and neither end is told. */
    hangConnections: () => {
      mode = 'hang';
      for (const socket of sockets) socket.unpipe();
    },
    restoreConnections: () => {
      mode = 'forward';
    },
    stop: async () => {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}
