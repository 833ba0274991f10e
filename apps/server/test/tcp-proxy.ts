import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline, Transform } from 'node:stream';
import pg from 'pg';

export interface TcpProxy {
  port: number;
  /** Drops the open connections and rejects new ones. */
  stop(): Promise<void>;
  /** Listens on the same port again. */
  restart(): Promise<void>;
  /**
   * The next connection whose client sends `text` stays open at both ends and forwards nothing more,
   * as after a lost route. Resolves when that happens.
   */
  stallConnection(text: string): Promise<void>;
  /** Adds `latencyMs` to every round trip. */
  setLatency(latencyMs: number): void;
  /** Counts, over all connections, how often a client has sent data after receiving a response. */
  getRoundTripCount(): number;
}

/** Forwards a loopback port to `target`, so that a test can interrupt a service that others share. */
export async function startTcpProxy(target: NetConnectOpts): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let pendingStall: { text: string; resolve: () => void } | undefined;
  let addedLatencyMs = 0;
  let roundTripCount = 0;
  const server = createServer({ noDelay: true }, (socket) => {
    const targetSocket = connect(target).setNoDelay();
    let receivedByteCount = -1;
    const requestFilter = new Transform({
      transform(chunk: Buffer, _, forwardChunk) {
        if (pendingStall && chunk.includes(pendingStall.text)) {
          targetSocket.pause();
          pendingStall.resolve();
          pendingStall = undefined;
          return;
        }
        if (targetSocket.bytesRead !== receivedByteCount) roundTripCount += 1;
        receivedByteCount = targetSocket.bytesRead;
        if (addedLatencyMs === 0) return forwardChunk(null, chunk);
        // The next chunk is accepted at once, as on a long link.
        setTimeout(() => this.writableFinished || this.push(chunk), addedLatencyMs);
        forwardChunk();
      },
    });
    sockets.add(socket);
    pipeline(socket, requestFilter, targetSocket, socket, () => sockets.delete(socket));
  });

  async function listenOnPort(port: number): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  await listenOnPort(0);
  const { port } = server.address() as AddressInfo;
  return {
    port,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    restart: () => listenOnPort(port),
    setLatency: (latencyMs) => void (addedLatencyMs = latencyMs),
    getRoundTripCount: () => roundTripCount,
    stallConnection: (text) => new Promise((resolve) => (pendingStall = { text, resolve })),
  };
}

/** `url` reaches the database of `databaseUrl` through the proxy. */
export async function startDatabaseProxy(databaseUrl: string): Promise<TcpProxy & { url: string }> {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { ...proxy, url: `postgresql://${credentials}@127.0.0.1:${proxy.port}/${database}` };
}
