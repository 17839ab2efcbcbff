import { AxiosError } from 'axios';

/** Thrown by a handler to send an error response. */
export class FakeApiError extends Error {
  constructor(status, code, fieldErrors?) {
    super(code);
    this.response = { status, data: { code, message: code, field_errors: fieldErrors } };
  }
}

export function createPage(items) {
  return { items, next_cursor: null };
}

export function delayResponse(delayMs, body?) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, body));
}

/** The server's HTTP interface in memory. It stores and returns data, and applies none of the rules. */
export class FakeApi {
  /** `offline` and `timeout` fail every request; `conflict` answers every POST with 409. */
  failure?: 'conflict' | 'timeout' | 'offline';
  /** Delays every response. */
  latencyMs?: number;
  readonly requests = [];
  private handlers = {};

  /** Sets the handler of a route such as 'GET /doctors/:id'. It returns the response body. */
  setHandler(route, handler) {
    this.handlers[route] = handler;
  }

  setError(route, status, code, fieldErrors?) {
    this.setHandler(route, () => {
      throw new FakeApiError(status, code, fieldErrors);
    });
  }

  /** Returns `params`, `query`, `body`, `headers` and `signal` of each request sent to `route`. */
  getRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  /** An axios adapter. */
  handleRequest = async (config) => {
    const request = this.parseRequest(config);
    this.requests.push(request);
    try {
      await this.applyFailure(config);
      if (this.latencyMs !== undefined) {
        await delayResponse(this.latencyMs);
      }
      const body = await this.handlers[request.route](request);
      return { status: body === undefined ? 204 : 200, data: JSON.stringify(body), config };
    } catch (error) {
      throw error instanceof FakeApiError
        ? new AxiosError(error.message, undefined, config, undefined, error.response)
        : error;
    }
  };

  private async applyFailure(config) {
    if (this.failure === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (this.failure === 'timeout') {
      await delayResponse(config.timeout);
      throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT, config);
    }
    if (this.failure === 'conflict' && config.method === 'post') {
      throw new FakeApiError(409, 'slot_taken');
    }
  }

  private parseRequest({ method, url, params: query = {}, data, headers, signal }) {
    const requestLine = `${method.toUpperCase()} ${url}`;
    for (const route of Object.keys(this.handlers)) {
      const match = requestLine.match(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      if (match) {
        const body = typeof data === 'string' ? JSON.parse(data) : data;
        return { route, params: { ...match.groups }, query, body, headers, signal };
      }
    }
    console.error(`The fake API has no handler for ${requestLine}`);
    throw new FakeApiError(404, 'not_found');
  }
}
