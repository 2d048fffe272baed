import { z } from 'zod';

import generated from './responseSchemas.generated.json';
import type { components } from './schema.generated';

type Components = components['schemas'];
type JsonSchema = z.core.JSONSchema.JSONSchema;

const { hash, responses, definitions } = generated as {
  hash: string;
  responses: Record<string, object>;
  definitions: Record<string, object>;
};

/** Changes whenever the structure of a response changes. */
export const RESPONSE_SCHEMA_HASH = hash;

const validators = new Map<object, z.ZodType>();

function assertMatchesSchema(label: string, schema: object, value: unknown): void {
  const validator =
    validators.get(schema) ?? z.fromJSONSchema({ ...schema, $defs: definitions } as JsonSchema);
  validators.set(schema, validator);
  const { error } = validator.safeParse(value);
  if (error) throw new Error(`Invalid body of ${label}: ${z.prettifyError(error)}`);
}

/** Throws unless `body` is the JSON that the OpenAPI file declares for `operation`, such as `GET /home`. */
export function validateResponseBody(operation: string, body: string): void {
  const schema = responses[operation];
  if (schema) assertMatchesSchema(operation, schema, JSON.parse(body));
}

/** Parses the data of a server-sent event, which is an instance of the named OpenAPI component. */
export function parseComponent<Name extends keyof Components>(name: Name, json: string): Components[Name] {
  const value: unknown = JSON.parse(json);
  assertMatchesSchema(name, definitions[name] ?? {}, value);
  return value as Components[Name];
}
