import type { paths } from './schema.generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of openapi.json that have an operation for the method `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends object ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;
type JsonContent<Json> = { content: { 'application/json': Json } };

export type QueryParams<M extends Method, P extends PathFor<M>> = NonNullable<
  Operation<M, P>['parameters']['query']
>;

/** The `path` and `query` parameters and the `body` that an operation takes. */
export type RequestInput<M extends Method, P extends keyof paths> = Pick<
  Operation<M, P>['parameters'],
  'path' | 'query'
> &
  (Operation<M, P> extends { requestBody: JsonContent<infer Body> }
    ? { body: Body }
    : { body?: FormData | ArrayBuffer });

export type ResponseBody<M extends Method, P extends keyof paths> = Operation<
  M,
  P
>['responses'] extends { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> }
  ? Body
  : void;
