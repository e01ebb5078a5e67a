import type * as z from 'zod';

/** An `optional` call serves guests too, and is told who called if a valid token came. */
export type Access = 'public' | 'optional' | 'reader' | 'editor';

export type Call = {
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** In place of `body`: the request's body is one file's bytes. */
  file?: { largestBytes: number };
  /** Without one, the answer has no body. */
  answer?: z.ZodType;
  /** 200 with an answer and 204 without, unless given. */
  status?: 201 | 202;
};

/** Each is named by its method and its path below the API's prefix. A `:name` in a path is an id. */
export type Calls = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, Call>;

type ParamNames<Path> = Path extends `${infer Head}/${infer Rest}`
  ? ParamNames<Head> | ParamNames<Rest>
  : Path extends `:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Name> = Name extends `${string}:${string}`
  ? { params: Record<ParamNames<Name>, string> }
  : unknown;
