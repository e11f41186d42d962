import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** Returns "just now", "5 minutes ago" or "2 days ago". */
export function formatRelativeTime(isoTime: string): string {
  const time = dayjs(isoTime);
  return dayjs().diff(time, 'minute') < 1 ? 'just now' : time.fromNow();
}

/** Returns the date in the device's time zone, as in "8 Jan 2027". */
export function formatDate(isoTime: string): string {
  return dayjs(isoTime).format('D MMM YYYY');
}

/** Formats an ISO date without shifting its time zone. Any other format could be misread and stays. */
export function formatPublishedDate(publishedDate: string): string {
  const isoDate = /^\d{4}-\d\d-\d\d/.exec(publishedDate)?.[0];
  const isValid = isoDate !== undefined && dayjs(isoDate).format('YYYY-MM-DD') === isoDate;
  return isValid ? formatDate(isoDate) : publishedDate;
}
