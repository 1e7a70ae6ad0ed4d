import type { Translation } from '../../types';
import type { format as source } from '../en/format';

export const format: Translation<typeof source> = {
  today: '今日',
  yesterday: '昨日',
  dayPattern: 'M月D日(ddd)',
  datePattern: 'YYYY年M月D日',
  dayAndTime: '{{day}} {{time}}',
  seconds: '{{seconds}}秒',
  minutes: '{{minutes}}分',
  hours: '{{hours}}時間',
  hoursAndMinutes: '{{hours}}時間{{minutes}}分',
};
