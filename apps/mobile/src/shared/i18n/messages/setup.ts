import { defineMessages } from '../defineMessages';

export const setup = defineMessages({
  es: {
    progress: 'Paso {{step}} de {{stepCount}}',
    language: {
      title: '¿En qué idioma quieres Morocota?',
      help: 'Tasas, gasolina y pagos en un solo lugar, sin publicidad.',
    },
    region: {
      title: '¿Dónde estás?',
      help: 'Así te mostramos las monedas y herramientas que usas.',
    },
    theme: { title: '¿Claro u oscuro?', help: 'Puedes cambiarlo cuando quieras en Ajustes.' },
    location: {
      title: '¿Usamos tu ubicación?',
      help: 'Solo con la app abierta. Puedes seguir sin darla.',
    },
    regionUse: 'Tu región cambia sola si te acercas a la frontera o sales del país.',
    stationUse: 'Ves las estaciones más cercanas y puedes votar la cola.',
    privacy: 'Tu ubicación nos llega solo cuando votas o reportas un cierre.',
    allowLocation: 'Permitir ubicación',
    skipLocation: 'Ahora no',
  },
  en: {
    progress: 'Step {{step}} of {{stepCount}}',
    language: {
      title: 'Which language do you want Morocota in?',
      help: 'Rates, fuel and payments in one place, with no ads.',
    },
    region: {
      title: 'Where are you?',
      help: 'We use this to show the currencies and tools you need.',
    },
    theme: { title: 'Light or dark?', help: 'You can change it any time in Settings.' },
    location: {
      title: 'Can we use your location?',
      help: 'Only while the app is open. You can go on without it.',
    },
    regionUse: 'Your region changes by itself when you near the border or leave the country.',
    stationUse: 'You see the nearest stations and can vote on their queues.',
    privacy: 'Your location reaches us only when you vote or report a closure.',
    allowLocation: 'Allow location',
    skipLocation: 'Not now',
  },
});
