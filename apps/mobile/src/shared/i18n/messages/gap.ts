import { defineMessages } from '../defineMessages';

export const gap = defineMessages({
  es: {
    title: 'Brecha',
    above: 'El dólar P2P cuesta {{amount}} más que el oficial',
    below: 'El dólar P2P cuesta {{amount}} menos que el oficial',
    period: 'Período',
    days: '{{dayCount}} días',
    ratesChart: 'Dólar oficial y P2P por día',
    daily: 'Brecha diaria',
    unavailable: 'Para calcular la brecha hacen falta la tasa oficial y la P2P, y ahora falta una.',
    historyHelp: 'El gráfico aparece cuando tengamos dos días con ambas tasas.',
  },
  en: {
    title: 'Gap',
    above: 'The P2P dollar costs {{amount}} more than the official one',
    below: 'The P2P dollar costs {{amount}} less than the official one',
    period: 'Period',
    days: '{{dayCount}} days',
    ratesChart: 'Official and P2P dollar by day',
    daily: 'Daily gap',
    unavailable: 'The gap needs both the official and the P2P rate, and one is missing right now.',
    historyHelp: 'The chart appears once we have two days with both rates.',
  },
});
