import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

/** `6 Jun`, or `6 Jun 2026` in another year. */
export function formatDate(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}

/** `Sat 6 Jun`. */
export function formatDateWithWeekday(timestamp: string): string {
  return `${format(timestamp, 'EEE')} ${formatDate(timestamp)}`;
}

/** `14:05` or `2:05 PM`, as the device's locale has it. */
export function formatClockTime(timestamp: string | number): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
