import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `host` and `port`, over connections that the test can cut. */
export async function startTcpProxy(host: string, port: number) {
  const sockets: Socket[] = [];
  let isConnected = true;
  const proxy = createServer((client) => {
    if (!isConnected) return void client.destroy();
    const upstream = connect(port, host);
    sockets.push(client, upstream);
    pipeline(client, upstream, client, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function disconnect() {
    isConnected = false;
    for (const socket of sockets.splice(0)) socket.destroy();
  }

  return {
    host: `127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    close() {
      disconnect();
      proxy.close();
    },
  };
}
