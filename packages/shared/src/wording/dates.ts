// Words a date for the screen and for speech.
import { format } from 'date-fns/format';

/** Returns the day of `timestamp` in the local time zone, such as "7 April 2027". */
export function describeDate(timestamp: string): string {
  return format(timestamp, 'd MMMM yyyy');
}
