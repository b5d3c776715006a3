import { once } from 'node:events';
import { createServer } from 'node:http';

import { Server } from 'socket.io';

/** An in-memory Socket.IO server, from which the app's tests emit the server's events. */
export async function startSocketServer() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  const io = new Server(httpServer, { transports: ['websocket'] });
  await once(httpServer, 'listening');
  return { io, url: `http://127.0.0.1:${httpServer.address().port}` };
}
