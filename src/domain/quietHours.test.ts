import { DEFAULT_QUIET_HOURS, isQuietTime, shiftQuietHours } from './quietHours';

describe('isQuietTime', () => {
  it.each([
    ['2027-01-23T21:59:00Z', false],
    ['2027-01-23T22:00:00Z', true],
    ['2027-01-24T06:59:00Z', true],
    ['2027-01-24T07:00:00Z', false],
    ['2027-07-24T06:00:00Z', false],
  ])('at %s in Paris is %s by default', (time, expected) => {
    expect(isQuietTime(DEFAULT_QUIET_HOURS, Date.parse(time), 'Europe/Paris')).toBe(expected);
  });

  it.each([
    ['2027-01-23T08:59:00Z', false],
    ['2027-01-23T09:00:00Z', true],
    ['2027-01-23T17:30:00Z', false],
  ])('at %s is %s for a period within one day', (time, expected) => {
    const quietHours = { isEnabled: true, startMinute: 9 * 60, endMinute: 17 * 60 + 30 };

    expect(isQuietTime(quietHours, Date.parse(time), 'UTC')).toBe(expected);
  });

  it('is false while quiet hours are off', () => {
    const quietHours = { ...DEFAULT_QUIET_HOURS, isEnabled: false };

    expect(isQuietTime(quietHours, Date.parse('2027-01-23T03:00:00Z'), 'UTC')).toBe(false);
  });
});

describe('shiftQuietHours', () => {
  it('wraps around midnight', () => {
    const quietHours = { ...DEFAULT_QUIET_HOURS, startMinute: 0 };

    expect(shiftQuietHours(quietHours, 'startMinute', -1).startMinute).toBe(23 * 60 + 30);
  });

  it('never makes the start equal to the end', () => {
    const quietHours = { isEnabled: true, startMinute: 450, endMinute: 480 };

    expect(shiftQuietHours(quietHours, 'startMinute', 1).startMinute).toBe(510);
  });
});
