import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { errorBodySchema } from '../../../src/domain/problems';
import manifest from '../../package.json';
import type { SubjectRoutes } from '../dependencies';

/** Gathers the description of every route that is added after it. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Roundbook', version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (described) =>
      jsonSchemaTransform({
        ...described,
        schema: {
          ...described.schema,
          security: described.route.config?.access === 'anyone' ? [] : [{ token: [] }],
          response: { ...(described.schema.response as object), default: errorBodySchema },
        },
      }),
  });
}

export const serviceRoutes: SubjectRoutes = async (app, { db }) => {
  const config = { access: 'anyone' } as const;

  app.get(
    '/health',
    {
      config,
      schema: {
        summary: 'Check that the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );

  app.get('/openapi.json', { config, schema: { summary: 'This description' } }, async () =>
    app.swagger(),
  );
};
