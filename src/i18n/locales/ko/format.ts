import type { Translation } from '../../types';
import type { format as source } from '../en/format';

export const format: Translation<typeof source> = {
  today: '오늘',
  yesterday: '어제',
  dayPattern: 'M월 D일 (ddd)',
  datePattern: 'YYYY년 M월 D일',
  dayAndTime: '{{day}} {{time}}',
  seconds: '{{seconds}}초',
  minutes: '{{minutes}}분',
  hours: '{{hours}}시간',
  hoursAndMinutes: '{{hours}}시간 {{minutes}}분',
};
