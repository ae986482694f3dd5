import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import { z } from 'zod';
import { compressLarge } from './compression';
import type { Access, Callers } from './gate';

type ParamNames<Url extends string> = Url extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type Schema = z.ZodType | undefined;
type Parsed<Given extends Schema> = Given extends z.ZodType ? z.output<Given> : undefined;

/** A reply that is JSON already. It skips the check against the response schema, which is slow on large replies. */
export class JsonText<Value> {
  declare readonly value: Value;
  constructor(readonly text: string | Buffer) {}

  static of<Value>(value: Value): JsonText<Value> {
    return new JsonText(JSON.stringify(value));
  }
}

type Result<Response extends Schema> = Response extends z.ZodType
  ? z.output<Response> | JsonText<z.output<Response>>
  : unknown;

interface Route<
  Url extends string,
  Level extends Access,
  Body extends Schema,
  Query extends Schema,
  Response extends Schema,
> {
  method: HTTPMethods;
  /** A `:weddingId` here chooses the host's wedding in place of the X-Wedding-Id header. */
  url: Url;
  summary: string;
  access: Level;
  body?: Body;
  query?: Query;
  /** Fields that it doesn't name are dropped from the reply. */
  response?: Response;
  /** Returning nothing answers 204. */
  handler: (call: {
    caller: Callers[Level];
    params: Record<ParamNames<Url>, string>;
    body: Parsed<Body>;
    query: Parsed<Query>;
    request: FastifyRequest;
    reply: FastifyReply;
  }) => NoInfer<Result<Response> | Promise<Result<Response>>>;
}

const pathPart = z.string().regex(/^[\w.-]+$/);

/** Declares a route with its access rule and schemas, from which the handler's types and the OpenAPI entry follow. */
export function route<
  Url extends string,
  Level extends Access,
  Body extends Schema = undefined,
  Query extends Schema = undefined,
  Response extends Schema = undefined,
>(app: FastifyInstance, definition: Route<Url, Level, Body, Query, Response>): void {
  const { method, url, summary, access, body, query, response, handler } = definition;
  const paramNames = url.match(/(?<=:)\w+/g);

  app.route({
    method,
    url,
    config: { access },
    onSend: compressLarge,
    schema: {
      summary,
      security: access === 'public' ? [] : [{ session: [] }],
      ...{ 'x-access': access },
      ...(paramNames && { params: z.object(Object.fromEntries(paramNames.map((name) => [name, pathPart]))) }),
      ...(body && { body }),
      ...(query && { querystring: query }),
      ...(response && { response: { 200: response } }),
    },
    async handler(request, reply) {
      const { caller, params, body, query } = request;
      // A handler that serves a file sets its own.
      reply.header('cache-control', 'no-store');
      const call: unknown = { caller, params, body, query, request, reply };
      const outcome: unknown = handler(call as Parameters<typeof handler>[0]);
      const result = await outcome;
      if (result instanceof JsonText) {
        reply.type('application/json; charset=utf-8');
        return result.text;
      }
      if (result === undefined && !reply.sent) reply.code(204);
      return result;
    },
  });
}
