import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import { API_PREFIX } from '@opinion-spectrum/contract';
import { type Access, type Call, type ParamsOf } from '@opinion-spectrum/contract/calls';
import { errorBodySchema, fieldErrors, idSchema } from '@opinion-spectrum/contract/schemas';
import type { Context } from 'hono';
import * as z from 'zod';

import type { Accounts, Caller } from '../auth/accounts';
import { refusalOfToken } from '../auth/sessions';
import { invalid, notFound, Refusal } from '../lib/refusal';
import { readJson, readUpload } from './request-body';

export type AppEnv = { Bindings: HttpBindings };
export type App = OpenAPIHono<AppEnv>;

type CallerBy = { public: null; optional: Caller | null; reader: Caller; editor: Caller };
type Parsed<Entry, Part extends string> =
  Entry extends Record<Part, infer Schema> ? z.output<Schema> : unknown;

/** One for each of these calls. It gets the checked input, and gives the answer or a whole response. */
export type Handlers<Entries extends Record<keyof Entries, Call>> = {
  [Name in keyof Entries]: (
    request: ParamsOf<Name> & {
      c: Context<AppEnv>;
      caller: CallerBy[Entries[Name]['access']];
      query: Parsed<Entries[Name], 'query'>;
      body: Parsed<Entries[Name], 'body'>;
      file: Entries[Name] extends { file: object } ? Buffer : undefined;
    },
  ) => Promise<Parsed<Entries[Name], 'answer'> | Response>;
};

type Endpoint = Call & Pick<RouteConfig, 'method' | 'path'> & { params?: z.ZodObject };

function endpointOf(name: string, call: Call): Endpoint {
  const [method = '', path = ''] = name.split(' ');
  const ids = path.match(/(?<=:)\w+/g)?.map((param) => [param, idSchema]);
  const params = ids && z.object(Object.fromEntries(ids));
  return { ...call, method: method.toLowerCase() as Endpoint['method'], path, params };
}

const statusOf = ({ status, answer }: Call): 200 | 201 | 202 | 204 =>
  status ?? (answer ? 200 : 204);

const SECURITY = {
  public: [],
  optional: [],
  reader: [{ bearer: [] }],
  editor: [{ bearer: ['editor'] }],
};

const BYTES = { content: { 'application/octet-stream': { schema: {} } } };

function documentationOf(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, params, query, body, file, answer } = endpoint;
  const json = (schema: z.ZodType): { 'application/json': { schema: z.ZodType } } => ({
    'application/json': { schema },
  });
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: SECURITY[access],
    request: { params, query, body: file ? BYTES : body && { content: json(body) } },
    responses: {
      [statusOf(endpoint)]: { description: 'Done', content: answer && json(answer) },
      default: { description: 'Refused', content: json(errorBodySchema) },
    },
  };
}

function check(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalid(fieldErrors(error));
  return data;
}

/** A malformed id gets a 404, as an unknown one does. */
function checkParams(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  if (error) throw notFound('item');
  return data;
}

/** Empty for a guest. */
function bearerOf(c: Context): string {
  return /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1] ?? '';
}

async function admit(accounts: Accounts, access: Access, c: Context): Promise<Caller | null> {
  const caller = await accounts.identify(bearerOf(c));
  if (access === 'optional') return caller;
  if (!caller) throw await refusalOfToken(accounts, bearerOf(c));
  if (access === 'editor' && caller.role !== 'editor') {
    throw new Refusal(403, 'editors_only', 'Only editors can do this.');
  }
  return caller;
}

/** Serves each call behind its checks of access and input, and adds it to the OpenAPI document. */
export function serveCalls<Entries extends Record<keyof Entries, Call>>(
  app: App,
  accounts: Accounts,
  calls: Entries,
  handlers: Handlers<NoInfer<Entries>>,
): void {
  for (const name of Object.keys(handlers) as (keyof Entries & string)[]) {
    const endpoint = endpointOf(name, calls[name]);
    const { method, path, access, params, query, body, file, answer } = endpoint;
    const status = statusOf(endpoint);
    app.openAPIRegistry.registerPath(documentationOf(endpoint));

    app.on(method, API_PREFIX + path, async (c) => {
      // In this order, so that a body is read only once its sender has been admitted.
      const call = {
        c,
        caller: access === 'public' ? null : await admit(accounts, access, c),
        params: params && checkParams(params, c.req.param()),
        query: query && check(query, c.req.query()),
        body: body && check(body, await readJson(c)),
        file: file && (await readUpload(c, file.largestBytes)),
      };
      // The handler is typed from the schemas that have just parsed this input.
      const result = await handlers[name](call as never);
      if (result instanceof Response) return result;
      if (!answer) return c.body(null, status);
      const headers = { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' };
      return new Response(JSON.stringify(result), { status, headers });
    });
  }
}
