import type { InternalAxiosRequestConfig } from 'axios';

import type {
  Method,
  ResponseBody,
  Route,
} from '../src/services/api/operations';
import type { FieldError } from '../src/services/api/schema';

interface ReceivedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: Record<string, unknown>;
}

type Responder<Body> =
  Body | ((request: ReceivedRequest) => Body | Promise<Body>);

function matchesRoute(path: string, route: string) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(path);
}

/** Answers the app's HTTP requests. A route without a response fails as a network error does. */
class FakeServer {
  private handlers: {
    method: Method;
    route: string;
    status: number;
    responder: unknown;
  }[] = [];
  private requests: ReceivedRequest[] = [];

  reset() {
    this.handlers = [];
    this.clearRequests();
  }

  clearRequests() {
    this.requests = [];
  }

  setResponse<M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    responder: Responder<ResponseBody<M, R>>,
  ) {
    this.handlers.unshift({ method, route, status: 200, responder });
  }

  setError<M extends Method>(
    method: M,
    route: Route<M>,
    status: number,
    code: string,
    fieldErrors: FieldError[] = [],
  ) {
    this.handlers.unshift({
      method,
      route,
      status,
      responder: { code, message: code, fieldErrors },
    });
  }

  listRequests<M extends Method>(method: M, route: Route<M>) {
    return this.requests.filter(
      request => request.method === method && matchesRoute(request.path, route),
    );
  }

  listRequestLines() {
    return this.requests.map(({ method, path }) => `${method} ${path}`);
  }

  async handleRequest(config: InternalAxiosRequestConfig) {
    const { pathname: path, searchParams } = new URL(config.url);
    const request = {
      method: config.method,
      path,
      query: Object.fromEntries(searchParams),
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    const handler = this.handlers.find(
      ({ method, route }) =>
        method === config.method && matchesRoute(path, route),
    );
    if (!handler) {
      throw new Error(`No response is set for ${config.method} ${path}`);
    }
    const { status, responder } = handler;
    const body =
      typeof responder === 'function' ? await responder(request) : responder;
    return {
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    };
  }
}

export const server = new FakeServer();
