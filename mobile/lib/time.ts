import { indianDateTime } from '@chicken-mutton/core';
import { format } from 'date-fns/format';

type Moment = string | number;

// date-fns reads a time with no zone as local, so this shows India's clock wherever the device is.
const formatInIndia = (moment: Moment, pattern: string): string =>
  format(new Date(indianDateTime(new Date(moment).getTime())), pattern);

/** "7:45 pm" */
export function formatClock(moment: Moment): string {
  return formatInIndia(moment, 'h:mm aaa');
}

/** "1 Apr 2027, 12:15 am" */
export function formatDayAndClock(moment: Moment): string {
  return formatInIndia(moment, 'd MMM yyyy, h:mm aaa');
}
