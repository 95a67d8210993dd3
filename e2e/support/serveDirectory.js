const { once } = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');

const CONTENT_TYPES = { '.css': 'text/css', '.html': 'text/html', '.js': 'text/javascript' };

/** Serves the files of `directory` on a free loopback port, and resolves with the server. */
async function serveDirectory(directory) {
  const server = http.createServer(async (request, response) => {
    try {
      const pathname = path.normalize(decodeURIComponent(request.url.split('?')[0]));
      const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
      const content = await fs.readFile(filePath);
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(200, { 'Content-Type': contentType }).end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

module.exports = { serveDirectory };
