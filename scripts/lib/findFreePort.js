const { once } = require('node:events');
const net = require('node:net');

/** Returns `preferredPort` if nothing listens on it, else a port that the system assigns. */
async function findFreePort(preferredPort) {
  const server = net.createServer().listen(preferredPort);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return findFreePort(0);
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

module.exports = { findFreePort };
