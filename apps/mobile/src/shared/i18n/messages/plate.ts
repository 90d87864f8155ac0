import { defineMessages } from '../defineMessages';

export const plate = defineMessages({
  es: {
    title: 'Terminal de placa',
    verdicts: {
      allowed: 'Hoy te toca surtir',
      not_allowed: 'Hoy no te toca surtir',
      no_digit: 'Elige tu terminal de placa',
      no_service: 'Hoy no hay despacho',
      unknown: 'Cronograma aún no publicado',
    },
    todayIn: 'Terminales de hoy · {{area}}',
    estimateIn: 'Estimado · {{area}}',
    national: 'Nacional',
    ownDigit: 'Tu terminal',
    digit: 'Terminal {{digit}}',
    nextDays: 'Próximos 7 días',
    nextTurn: 'Tu próximo día: {{date}}',
    nextTurnUnknown: 'Tu próximo día aún no está publicado.',
    statuses: {
      estimated: 'Estimado',
      no_service: 'Sin despacho',
      unknown: 'Aún no publicado',
      published: 'Publicado',
    },
    estimateHelp:
      'Los días estimados siguen la rotación nacional de las estaciones subsidiadas. A veces cambia: confirma antes de hacer la cola.',
  },
  en: {
    title: 'Plate schedule',
    verdicts: {
      allowed: 'You may refuel today',
      not_allowed: 'Today is not your day',
      no_digit: 'Choose your plate’s last digit',
      no_service: 'No fuel service today',
      unknown: 'Schedule not published yet',
    },
    todayIn: 'Today’s digits · {{area}}',
    estimateIn: 'Estimate · {{area}}',
    national: 'National',
    ownDigit: 'Your last digit',
    digit: 'Digit {{digit}}',
    nextDays: 'Next 7 days',
    nextTurn: 'Your next day: {{date}}',
    nextTurnUnknown: 'Your next day is not published yet.',
    statuses: {
      estimated: 'Estimate',
      no_service: 'No service',
      unknown: 'Not published yet',
      published: 'Published',
    },
    estimateHelp:
      'Estimated days follow the national rotation for subsidised stations. It sometimes changes: check before you queue.',
  },
});
