export const format = {
  today: 'Today',
  yesterday: 'Yesterday',
  dayPattern: 'ddd, MMM D',
  datePattern: 'MMM D, YYYY',
  dayAndTime: '{{day}}, {{time}}',
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
};
