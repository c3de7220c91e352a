import * as z from 'zod';
import { type Route, route } from './route';

const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

const WHO = {
  public: 'No sign-in.',
  operator: 'Needs the operator token.',
  user: 'Any signed-in user.',
  viewer: "Any signed-in user. With `X-Team-Id`, that team's own data is used too.",
  member: 'Members of the team.',
  admin: 'Admins of the team.',
};

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

function content(
  schema: z.ZodType | undefined,
  mediaType: string | undefined,
  io: 'input' | 'output',
) {
  const forms = {
    ...(schema && { 'application/json': { schema: jsonSchema(schema, io) } }),
    ...(mediaType && !(schema && mediaType === 'application/json') && { [mediaType]: {} }),
  };
  return schema || mediaType ? { content: forms } : undefined;
}

function parameters({ path, query, access }: Route) {
  const text = { type: 'string' };
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const { properties = {}, required = [] } = query ? jsonSchema(query, 'input') : {};
  const takesTeam = ['viewer', 'member', 'admin'].includes(access) && !inPath.includes('teamId');
  return [
    ...inPath.map(name => ({ name, in: 'path', required: true, schema: text })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(takesTeam
      ? [{ name: 'X-Team-Id', in: 'header', required: access !== 'viewer', schema: text }]
      : []),
  ];
}

function operation(described: Route) {
  const { path, summary, access, body, takes, answer, gives } = described;
  const success = content(answer, gives, 'output');
  return {
    summary,
    description: WHO[access],
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [{ [access === 'operator' ? 'operator' : 'session']: [] }],
    parameters: parameters(described),
    requestBody: content(body, takes, 'input'),
    responses: {
      [success ? 200 : 204]: { description: 'Done', ...success },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function describeApi(routes: Route[], publicUrl: string) {
  const paths: Record<string, Record<string, object>> = {};
  for (const described of routes) {
    const path = described.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [described.method.toLowerCase()]: operation(described) };
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Roadstead', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { session: bearer, operator: bearer },
      responses: {
        Refusal: { description: 'Refused or failed', ...content(errorSchema, undefined, 'output') },
      },
    },
  };
}

/** Describes the routes from the same zod schemas that check their calls. */
export const openApiRoute = (routes: Route[], publicUrl: string) =>
  route(
    'GET /openapi.json',
    { summary: 'This description', access: 'user', answer: z.unknown() },
    () => describeApi(routes, publicUrl),
  );
