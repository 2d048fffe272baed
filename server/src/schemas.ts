import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'expected 1 to 64 letters, digits, "_" or "-"');
export const idParamsSchema = z.object({ id: idSchema });

/** A timestamp in a response: UTC, with milliseconds. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

const errorSchema = z.object({ code: z.string(), message: z.string() }).meta({ id: 'ErrorBody' });

/** Spread into every route's `response`. */
export const errorResponses = { default: errorSchema };

export const noContentResponses = { 204: z.null().describe('Done'), ...errorResponses };

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const artworkFields = {
  logoUrl: z.string().nullable().describe('Relative to the API'),
  accentColor: z.string().nullable().describe('#rrggbb'),
  logoBackground: z.enum(['light', 'dark']),
};

/** A comma-separated query parameter whose entries are `allowedValues`, in either case. */
export function createEnumListSchema<const Value extends string>(
  allowedValues: readonly Value[],
): z.ZodType<Value[], string> {
  const entrySchema = z.enum(allowedValues, `expected a comma-separated list of ${allowedValues.join(', ')}`);
  return z
    .string()
    .max(100)
    .transform(list => list.split(',').map(entry => entry.trim().toLowerCase()))
    .pipe(z.array(entrySchema))
    .describe(`Comma-separated: ${allowedValues.join(', ')}`);
}

/** Describes a response that is not JSON. */
export function describeContent(contentType: string): {
  description: string;
  content: Record<string, { schema: z.ZodType }>;
} {
  return { description: contentType, content: { [contentType]: { schema: z.unknown() } } };
}
