import { defineMessages } from '../defineMessages';

export const time = defineMessages({
  es: {
    weekdays: ['domingo', 'lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'],
    months: ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sep', 'oct', 'nov', 'dic'],
    today: 'hoy',
    am: 'a. m.',
    pm: 'p. m.',
    justNow: 'ahora',
    minutesAgo: 'hace {{minutes}} min',
    hoursAgo: 'hace {{hours}} h',
    daysAgo_one: 'hace 1 día',
    daysAgo_other: 'hace {{count}} días',
  },
  en: {
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
    today: 'today',
    am: 'am',
    pm: 'pm',
    justNow: 'just now',
    minutesAgo: '{{minutes}} min ago',
    hoursAgo: '{{hours}} h ago',
    daysAgo_one: '1 day ago',
    daysAgo_other: '{{count}} days ago',
  },
});
