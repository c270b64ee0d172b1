import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { abilities } from '@intray/core/access/permissions';
import { API_ROOT } from '@intray/core/api/client';
import type { ProblemDocument } from '@intray/core/api/problems';
import type { Access, Route } from '@intray/core/api/route';
import { bytes, download } from '@intray/core/api/shapes';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

const problemDocument = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string().optional(),
    problems: z.array(z.looseObject({ code: z.string(), key: z.string() })).optional(),
    changes: z.array(z.looseObject({ event: z.string() })).optional(),
  } satisfies Record<keyof ProblemDocument, z.ZodType>)
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document' });

function whoMayCall(access: Access): string {
  if (access === 'anyone') return 'Needs no token.';
  if (access === 'account') return 'Needs the token of a signed-in person.';
  if (access === 'member') return 'Needs a token for the organisation.';
  return `Needs the permission ${abilities[access].map((name) => `\`${name}\``).join(' or ')}.`;
}

export function statusOf({ reply, creates }: Route): number {
  if (!reply) return 204;
  return creates ? 201 : 200;
}

export function schemaOf(path: string, route: Route): FastifySchema {
  const { summary, access, params, query, body, reply = z.undefined() } = route;
  return {
    summary,
    tags: path.split('/').slice(1, 2),
    description: whoMayCall(access),
    security: access === 'anyone' ? [] : [{ token: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(body === bytes && { consumes: ['application/octet-stream'] }),
    response: {
      [statusOf(route)]:
        reply === download ? { content: { 'application/octet-stream': { schema: reply } } } : reply,
      default: { content: { 'application/problem+json': { schema: problemDocument } } },
    },
  };
}

/** Serves an OpenAPI document and a browsable reference of the routes that are added after this. */
export async function describeApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Intray', version: '1' },
      servers: [{ url: API_ROOT }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
  await server.register(swaggerUi, {
    routePrefix: '/docs',
    indexPrefix: API_ROOT,
    theme: { title: 'Intray API' },
    uiConfig: { layout: 'BaseLayout' },
  });
}
