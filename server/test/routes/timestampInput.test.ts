import { expect, it } from 'vitest';
import { timestampInputSchema } from '../../src/timestampInput.js';

it.each([
  '2027-01-21',
  '2027-01-21T00:00Z',
  '2027-01-21T00:00:00',
  '2027-01-21 00:00:00.000000+00:00',
  '2027-01-21T09:00:00+09:00',
  '2027-01-21T09:00:00 09:00',
  '2027-01-21T05:30:00+0530',
  '2027-01-20T16:00-08',
])('reads %s as midnight UTC', text => {
  expect(timestampInputSchema.parse(text)).toEqual(new Date('2027-01-21T00:00:00Z'));
});

it.each(['21/01/2027', '2027-02-30', '2027-01-21T25:00', '2027-01-21T00:00+99', '1800000000'])(
  'refuses %s',
  text => {
    expect(timestampInputSchema.safeParse(text).error?.issues[0].message).toContain('expected an ISO 8601');
  },
);
