import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';

// Above the 60 s of common proxies, so that a proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export async function startHttpServer(app: RequestListener, port: number, host: string) {
  const activeResponses = new Set<ServerResponse>();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    activeResponses.add(response);
    response.on('close', () => activeResponses.delete(response));
    app(request, response);
  });
  await once(server.listen(port, host), 'listening');

  return {
    address: server.address(),
    /** `server.close` alone keeps serving every keep-alive connection that is not idle yet. */
    async stop() {
      server.close();
      while (activeResponses.size > 0) {
        await Promise.all([...activeResponses].map(drainResponse));
      }
      server.closeAllConnections();
    },
  };
}

async function drainResponse(response: ServerResponse): Promise<void> {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
  await once(response, 'close');
}
