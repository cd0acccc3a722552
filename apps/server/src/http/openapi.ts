import swagger from '@fastify/swagger';
import { changeSchema } from '@trace/domain/engine/protocol';
import { CATALOGUE } from '@trace/domain/engine/refusal-catalogue';
import { COMMANDS } from '@trace/domain/modules';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from './routes.ts';

const jsonSchemaOf = (schema: z.ZodType): object =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

/**
 * A schema for each command, for the OpenAPI document. The schema of `POST /sync` itself leaves `data` open,
 * since each change is checked on its own.
 */
function commandSchemas(): Record<string, object> {
  return Object.fromEntries(
    COMMANDS.map(({ type, summary, roles, schema }) => [
      type,
      jsonSchemaOf(
        changeSchema
          .extend({ type: z.literal(type), data: schema })
          .describe(`${summary} Roles: ${roles.join(', ')}.`),
      ),
    ]),
  );
}

interface PushOperation {
  post: {
    requestBody: {
      content: { 'application/json': { schema: { properties: { changes: { items: object } } } } };
    };
  };
}

export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Commodity Trace',
        version: '1',
        description: 'Every failure has the shape of the Error schema.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject(document) {
      if (!('openapiObject' in document)) return document.swaggerObject;
      const { openapiObject: api } = document;
      const commands = commandSchemas();
      const { changes } = (api.paths as unknown as { '/sync': PushOperation })['/sync'].post.requestBody
        .content['application/json'].schema.properties;
      changes.items = {
        oneOf: Object.keys(commands).map((type) => ({ $ref: `#/components/schemas/${type}` })),
      };
      const error = jsonSchemaOf(z.object({ code: z.enum(Object.keys(CATALOGUE)), message: z.string() }));
      return {
        ...api,
        components: { ...api.components, schemas: { ...commands, Error: error } },
      } as typeof api;
    },
  });
}
