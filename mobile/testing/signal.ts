import { once } from 'node:events';
import net from 'node:net';
import { phone } from './phone';

/** The phone's connection to the server: a relay on loopback that a test can cut. */
export async function startSignal(serverPort: number) {
  let state: 'up' | 'cut' | 'losing-replies' = 'up';
  const links = new Set<net.Socket>();
  const dropLinks = () => links.forEach((link) => link.destroy());

  const relay = net.createServer((app) => {
    if (state === 'cut') return void app.destroy();
    const server = net.connect(serverPort, '127.0.0.1');
    links.add(app);
    app.pipe(server);
    server.on('data', (data) => (state === 'up' ? app.write(data) : app.destroy()));
    server.on('error', () => {}).on('close', () => app.end());
    app
      .on('error', () => {})
      .on('close', () => {
        links.delete(app);
        server.destroy();
      });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(relay.address() as net.AddressInfo).port}`,
    cut() {
      state = 'cut';
      dropLinks();
      phone.emit('network');
    },
    /** Requests reach the server, but the connection breaks before each reply. */
    loseReplies() {
      state = 'losing-replies';
    },
    restore() {
      state = 'up';
      phone.emit('network');
    },
    close() {
      dropLinks();
      relay.close();
    },
  };
}
