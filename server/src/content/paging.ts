import { z } from 'zod';
import { idSchema } from '../schemas.js';
import { timestampInputSchema } from '../timestampInput.js';

const MAX_PAGE_SIZE = 100;
const CURSOR_ERROR = 'expected the nextCursor of a previous page';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The sort key of the last row of the previous page. */
export interface TimeCursor {
  time: Date;
  id: string;
}

const cursorPartsSchema = z.tuple([timestampInputSchema, idSchema]);

export const timeCursorSchema = z
  .string()
  .max(200, CURSOR_ERROR)
  .transform((cursor, context): TimeCursor => {
    const parts = cursorPartsSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
    if (parts.success) return { time: parts.data[0], id: parts.data[1] };
    context.addIssue(CURSOR_ERROR);
    return z.NEVER;
  });

export function encodeTimeCursor(timestamp: string, id: string): string {
  return Buffer.from(`${timestamp} ${id}`).toString('base64url');
}

export function createLimitSchema(defaultLimit: number): z.ZodDefault<z.ZodCoercedNumber> {
  const error = `expected an integer from 1 to ${MAX_PAGE_SIZE}`;
  return z.coerce.number(error).int(error).min(1, error).max(MAX_PAGE_SIZE, error).default(defaultLimit);
}

/** `rows` holds up to `limit + 1` rows: the extra one shows that a next page exists. */
export function createPage<Item>(rows: Item[], limit: number, getCursor: (item: Item) => string): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? getCursor(lastItem) : null };
}
