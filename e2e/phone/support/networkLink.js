import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy between the app and the server, so that a test can really cut the connection. */
class NetworkLink {
  sockets = new Set();
  isReachable = true;

  async start(serverUrl) {
    const { hostname, port } = new URL(serverUrl);
    this.proxy = createServer({ noDelay: true }, (socket) => {
      if (!this.isReachable) {
        socket.resetAndDestroy();
        return;
      }
      this.sockets.add(socket);
      const upstream = connect({ host: hostname, port, noDelay: true });
      pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
    });
    await once(this.proxy.listen(0, hostname), 'listening');
    this.url = `http://${hostname}:${this.proxy.address().port}`;
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.sockets.forEach((socket) => socket.destroy());
    }
  }

  stop() {
    this.setReachable(false);
    this.proxy.close();
  }
}

export const networkLink = new NetworkLink();
