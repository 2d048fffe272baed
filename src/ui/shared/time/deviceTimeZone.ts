import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { getTimeZone } from 'react-native-localize';

/** The device's time zone, or its current offset ("+08:00") when Hermes rejects the name that the system reports. */
export function getDeviceTimeZone(): string {
  const now = new Date();
  const timeZone = getTimeZone();
  return Number.isNaN(toZonedTime(now, timeZone).getTime()) ? format(now, 'xxx') : timeZone;
}
