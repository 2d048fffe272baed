import { z } from 'zod';

import generated from './responseSchemas.generated.json';
import type { components } from './schema.generated';
import { listUnknownValuePaths, omitItemsAtPaths } from './unknownValues';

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

function findError(schema: object, value: unknown): z.ZodError | undefined {
  const validator =
    validators.get(schema) ?? z.fromJSONSchema({ ...schema, $defs: definitions } as JsonSchema);
  validators.set(schema, validator);
  return validator.safeParse(value, { reportInput: true }).error;
}

/**
 * Returns `body` without the list items that hold an enum value of a newer server.
 * Throws unless the result is the JSON that the OpenAPI file declares for `operation`, such as `GET /home`.
 */
export function validateResponseBody(operation: string, body: unknown): unknown {
  const schema = responses[operation];
  if (!schema) return body;
  const error = findError(schema, body);
  if (!error) return body;

  const knownBody = omitItemsAtPaths(body, listUnknownValuePaths(error.issues));
  const remainingError = findError(schema, knownBody);
  if (remainingError) throw new Error(`Invalid body of ${operation}: ${z.prettifyError(remainingError)}`);
  return knownBody;
}

/** Parses an instance of the named OpenAPI component. Returns null when it holds an enum value of a newer server. */
export function parseComponent<Name extends keyof Components>(
  name: Name,
  json: string,
): Components[Name] | null {
  const value: unknown = JSON.parse(json);
  const error = findError(definitions[name] ?? {}, value);
  if (!error) return value as Components[Name];
  if (listUnknownValuePaths(error.issues).length > 0) return null;
  throw new Error(`Invalid ${name}: ${z.prettifyError(error)}`);
}
