import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import { API_PREFIX } from '@opinion-spectrum/contract';
import { errorBodySchema, fieldErrors } from '@opinion-spectrum/contract/schemas';
import type { Context } from 'hono';
import type * as z from 'zod';

import type { Accounts, Caller } from '../auth/accounts';
import { refusalOfToken } from '../auth/sessions';
import { invalid, notFound, Refusal } from '../lib/refusal';
import { readJson } from './request-body';

export type AppEnv = { Bindings: HttpBindings };
export type App = OpenAPIHono<AppEnv>;

type Access = 'public' | 'reader' | 'editor';
type Optional<Schema> = Schema | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

type Description<Who, Params, Query, Body, Answer> = {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Below the API's prefix, with `:name` for a parameter. */
  path: string;
  summary: string;
  access: Who;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Without one, the answer has no body. */
  answer?: Answer;
  /** 200 with an answer and 204 without, unless given. */
  status?: 201 | 202;
};

type AnyDescription = Description<
  Access,
  Optional<z.ZodObject>,
  Optional<z.ZodObject>,
  Optional<z.ZodType>,
  Optional<z.ZodType>
>;

/** Declares one call: who may make it, what it takes and gives, and its entry in the OpenAPI document. */
export type Endpoint = <
  Who extends Access,
  Params extends Optional<z.ZodObject> = undefined,
  Query extends Optional<z.ZodObject> = undefined,
  Body extends Optional<z.ZodType> = undefined,
  Answer extends Optional<z.ZodType> = undefined,
>(
  description: Description<Who, Params, Query, Body, Answer>,
  handle: (call: {
    c: Context<AppEnv>;
    caller: Who extends 'public' ? undefined : Caller;
    params: Parsed<Params>;
    query: Parsed<Query>;
    body: Parsed<Body>;
  }) => Promise<NoInfer<Answer extends z.ZodType ? z.output<Answer> | Response : unknown>>,
) => void;

const statusOf = ({ status, answer }: AnyDescription): 200 | 201 | 202 | 204 =>
  status ?? (answer ? 200 : 204);

function documentationOf(description: AnyDescription): RouteConfig {
  const { method, path, summary, access, params, query, body, answer } = description;
  const json = (schema: z.ZodType): { 'application/json': { schema: z.ZodType } } => ({
    'application/json': { schema },
  });
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: access === 'public' ? [] : [{ bearer: access === 'editor' ? ['editor'] : [] }],
    request: { params, query, body: body && { content: json(body) } },
    responses: {
      [statusOf(description)]: { description: 'Done', content: answer && json(answer) },
      default: { description: 'Refused', content: json(errorBodySchema) },
    },
  };
}

function check(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalid(fieldErrors(error));
  return data;
}

/** A malformed id names nothing, just as an unknown one does. */
function checkParams(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  if (error) throw notFound('item');
  return data;
}

/** Empty for a guest. */
export function bearerOf(c: Context): string {
  return /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1] ?? '';
}

async function admit(accounts: Accounts, access: Access, c: Context): Promise<Caller> {
  const caller = await accounts.identify(bearerOf(c));
  if (!caller) throw await refusalOfToken(accounts, bearerOf(c));
  if (access === 'editor' && caller.role !== 'editor') {
    throw new Refusal(403, 'editors_only', 'Only editors can do this.');
  }
  return caller;
}

export function endpointsOn(app: App, accounts: Accounts): Endpoint {
  return (description, handle) => {
    const { method, path, access, params, query, body, answer } = description;
    const status = statusOf(description);
    app.openAPIRegistry.registerPath(documentationOf(description));

    app.on(method, API_PREFIX + path, async (c) => {
      const call = {
        c,
        caller: access === 'public' ? undefined : await admit(accounts, access, c),
        params: params && checkParams(params, c.req.param()),
        query: query && check(query, c.req.query()),
        body: body && check(body, await readJson(c)),
      };
      const result = await handle(call as Parameters<typeof handle>[0]);
      if (result instanceof Response) return result;
      if (!answer) return c.body(null, status);
      const headers = { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' };
      return new Response(JSON.stringify(result), { status, headers });
    });
  };
}
