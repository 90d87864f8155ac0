import { defineMessages } from '../defineMessages';

/** Keys are the `code` values of `ApiError`. */
export const errors = defineMessages({
  es: {
    unknown: 'Algo salió mal. Intenta de nuevo.',
    network: 'No hay conexión. Revisa tu señal e intenta de nuevo.',
    unavailable: 'El servicio no responde ahora. Intenta de nuevo en un momento.',
    not_found: 'Esto ya no existe.',
    invalid_input: 'Revisa los datos e intenta de nuevo.',
  },
  en: {
    unknown: 'Something went wrong. Try again.',
    network: 'No connection. Check your signal and try again.',
    unavailable: 'The service is not answering. Try again in a moment.',
    not_found: 'This no longer exists.',
    invalid_input: 'Check the details and try again.',
  },
});
