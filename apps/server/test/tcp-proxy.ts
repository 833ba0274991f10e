import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';

export interface TcpProxy {
  port: number;
  /** Drops the open connections and rejects new ones. */
  stop(): Promise<void>;
  /** Listens on the same port again. */
  restart(): Promise<void>;
}

/** Forwards a loopback port to `target`, so that a test can interrupt a service that others share. */
export async function startTcpProxy(target: NetConnectOpts): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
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
  };
}
