import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks a handler's result against its response schema, which also drops undeclared fields. The type provider's
 * serializer encodes instead of parsing, which cannot use a compiled schema.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  const compiledSchema = z.compile(schema);
  return result => {
    const { data, error } = compiledSchema.safeParse(result);
    if (error)
      throw new Error(`The response of ${method} ${url} does not match its schema`, { cause: error });
    return JSON.stringify(data);
  };
};
