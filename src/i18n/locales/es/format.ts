import type { Translation } from '../../types';
import type { format as source } from '../en/format';

export const format: Translation<typeof source> = {
  today: 'Hoy',
  yesterday: 'Ayer',
  dayPattern: 'ddd D MMM',
  datePattern: 'D MMM YYYY',
  dayAndTime: '{{day}}, {{time}}',
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
};
