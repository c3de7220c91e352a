import type { Request, Response } from 'express';
import type * as z from 'zod';
import { invalid } from '../errors';
import type { Access, AccessRule, Callers } from './access';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A route's description drives its checks, the OpenAPI document and the access test. */
export interface Description<
  Needs extends Access,
  Params,
  Query,
  Body,
  Answer,
> extends AccessRule<Needs> {
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The largest JSON body, when 1 MB is too little. */
  bodyLimitMb?: number;
  /** The media type of a body that the handler reads from `request` itself. */
  takes?: string;
  answer?: z.ZodType<Answer>;
  /** The media type of an answer that the handler writes to `response` itself. */
  gives?: string;
}

export interface Call<Needs extends Access, Params, Query, Body> {
  caller: Callers[Needs];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

export interface Route extends Description<Access, unknown, unknown, unknown, unknown> {
  method: Method;
  path: string;
  handle(caller: Callers[Access], request: Request, response: Response): unknown;
}

/** Messages written for a form stand alone; zod's own need the field's name. */
const nameTheField: z.core.$ZodErrorMap = ({ path, input, code }) => {
  if (!path?.length) return 'The request must be a JSON object of the documented form';
  const field = path.join('.');
  if (input === undefined) return `${field} is missing`;
  return code === 'too_big' ? `${field} is too large` : `${field} is not valid`;
};

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input, { error: nameTheField });
  if (!result.success) throw invalid(result.error.issues[0].message);
  return result.data;
}

const parseIfDescribed = <Value>(schema: z.ZodType<Value> | undefined, input: unknown) =>
  (schema && parseInput(schema, input)) as Value;

/** The handler's result is sent as JSON; no result is a 204. */
export function route<Needs extends Access, Params, Query, Body, Answer = void>(
  address: `${Method} /${string}`,
  description: Description<Needs, Params, Query, Body, Answer>,
  handler: (call: Call<Needs, Params, Query, Body>) => NoInfer<Answer> | Promise<NoInfer<Answer>>,
): Route {
  const [method, path] = address.split(' ') as [Method, string];
  return {
    ...description,
    method,
    path,
    handle: (caller, request, response) =>
      handler({
        caller: caller as Callers[Needs],
        params: parseIfDescribed(description.params, request.params),
        query: parseIfDescribed(description.query, request.query),
        body: parseIfDescribed(description.body, request.body ?? {}),
        request,
        response,
      }),
  };
}
