import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { createJsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { OpenAPIV3_1 } from 'openapi-types';

const transformRoute = createJsonSchemaTransform({
  zodToJsonConfig: {
    // The format says the same as zod's 300-character pattern.
    override: ({ jsonSchema }) => {
      if (jsonSchema.format === 'date-time') delete jsonSchema.pattern;
    },
  },
});

/** Every named schema is emitted twice, as `Name` and `NameInput`. This drops the unreferenced input forms. */
const transformDocument: typeof jsonSchemaTransformObject = input => {
  const document = jsonSchemaTransformObject(input) as OpenAPIV3_1.Document;
  const paths = JSON.stringify(document.paths);
  const schemas = Object.entries(document.components?.schemas ?? {}).filter(
    ([name]) => !name.endsWith('Input') || paths.includes(`/${name}"`),
  );
  return { ...document, components: { ...document.components, schemas: Object.fromEntries(schemas) } };
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Laneside API', version: '1.1.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: transformRoute,
    transformObject: transformDocument,
  });
}
