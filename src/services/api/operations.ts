/** Derives each operation's request and response types from the generated OpenAPI types. */
import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type Route<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends { responses: unknown } ? R : never;
}[keyof paths];

type Operation<M extends Method, R extends keyof paths> = paths[R][M];

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

export type RequestBody<M extends Method, R extends keyof paths> =
  Operation<M, R> extends { requestBody?: undefined }
    ? never
    : Operation<M, R> extends { requestBody?: JsonContent<infer Body> }
      ? Body
      : never;

export type ResponseBody<M extends Method, R extends keyof paths> =
  Operation<M, R> extends {
    responses:
      { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
  }
    ? Body
    : undefined;

export type UrlOptions<M extends Method, R extends keyof paths> =
  Operation<M, R> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export type RequestOptions<
  M extends Method,
  R extends keyof paths,
> = UrlOptions<M, R> &
  ([RequestBody<M, R>] extends [never] ? unknown : { body: RequestBody<M, R> });

/** The options argument is optional when the operation has no required parameter or body. */
export type RequestArguments<M extends Method, R extends keyof paths> =
  Record<never, never> extends RequestOptions<M, R>
    ? [options?: RequestOptions<M, R>]
    : [options: RequestOptions<M, R>];

/** A request as plain data, which the sync queue can store. */
export interface ApiRequest {
  method: Method;
  url: string;
  query?: unknown;
  body?: unknown;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

/** Substitutes the path parameters of `options`, which the caller has typed, into `route`. */
export function buildRequest(
  method: Method,
  route: string,
  options: unknown = {},
): ApiRequest {
  const { path = {}, query, body } = options as UntypedOptions;
  const url = route.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return { method, url, query, body };
}
