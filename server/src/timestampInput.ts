import { z } from 'zod';

/** An unencoded `+` in a query string arrives as a space. */
const ISO_TIME = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)?(?:Z|([+ -])(\d\d)(?::?(\d\d))?)?)?$/;

/** Expands a short ISO 8601 form. The time defaults to midnight and the offset to UTC. */
function expandTimestamp(text: string): string {
  const parts = ISO_TIME.exec(text);
  if (!parts) return text;
  const [, date, time = '00:00', seconds = ':00', sign, offsetHours = '00', offsetMinutes = '00'] = parts;
  return `${date}T${time}${seconds}${sign === '-' ? '-' : '+'}${offsetHours}:${offsetMinutes}`;
}

/** A timestamp in a request. The year range keeps it valid in PostgreSQL at any UTC offset. */
export const timestampInputSchema = z
  .string()
  .meta({ format: 'date-time' })
  .transform(expandTimestamp)
  .pipe(
    z.iso.datetime({ offset: true, error: 'expected an ISO 8601 date or time such as 2027-01-31T17:00:00Z' }),
  )
  .refine(text => text >= '1970' && text < '3000', 'expected a year from 1970 to 2999')
  .transform(text => new Date(text));
