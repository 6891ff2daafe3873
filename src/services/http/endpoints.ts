import type { paths } from '../../types/openapi';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI file that define method `M`. */
export type Path<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Json<Body> = { content: { 'application/json': Body } };

type BodyOption<Operation> = Operation extends { requestBody: Json<infer Body> }
  ? { body: Body }
  : { body?: never };

type ParameterOptions<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type SuccessBody<Operation> = Operation extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : void;

/** What every operation's options have in common. */
export interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Sends a request whose parameters, body and response follow the OpenAPI file. */
export type SendRequest = <M extends Method, P extends Path<M>>(
  method: M,
  path: P,
  options: UntypedOptions &
    ParameterOptions<paths[P][M]> &
    BodyOption<paths[P][M]>,
) => Promise<SuccessBody<paths[P][M]>>;

/** Replaces each `{name}` in `template` with `values[name]`. */
export function formatPath(
  template: string,
  values: Record<string, string> = {},
): string {
  return template.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
}
