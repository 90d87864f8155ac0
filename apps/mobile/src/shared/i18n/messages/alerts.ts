import { defineMessages } from '../defineMessages';

export const alerts = defineMessages({
  es: {
    title: 'Alertas',
    gapSwitch: 'Alerta de brecha',
    threshold: 'Avisarme cuando suba a (%)',
    newRateSwitch: 'Nueva tasa BCV',
    plateSwitch: 'Mi día de surtir',
    plateHelp: 'A las 6:00 a. m.',
    denied: 'Las notificaciones están bloqueadas, así que no hay alertas.',
    gapTitle: 'La brecha subió a {{gap}}',
    gapBody: 'Llegó a tu límite de {{threshold}}.',
    newRateTitle: 'El BCV publicó una nueva tasa',
    newRateBody: '{{rate}} Bs por dólar para el {{date}}.',
    plateBody: 'Hoy surten los terminales {{digits}}.',
    estimatedPlateBody: 'Según la rotación estimada, hoy surten los terminales {{digits}}.',
  },
  en: {
    title: 'Alerts',
    gapSwitch: 'Gap alert',
    threshold: 'Tell me when it rises to (%)',
    newRateSwitch: 'New BCV rate',
    plateSwitch: 'My refuelling day',
    plateHelp: 'At 6:00 am',
    denied: 'Notifications are blocked, so there are no alerts.',
    gapTitle: 'The gap rose to {{gap}}',
    gapBody: 'It reached your limit of {{threshold}}.',
    newRateTitle: 'BCV published a new rate',
    newRateBody: '{{rate}} Bs per dollar for {{date}}.',
    plateBody: 'Today’s digits are {{digits}}.',
    estimatedPlateBody: 'By the estimated rotation, today’s digits are {{digits}}.',
  },
});
