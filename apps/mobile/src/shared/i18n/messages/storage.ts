import { defineMessages } from '../defineMessages';

export const storage = defineMessages({
  es: {
    saveFailed: 'No se pudo guardar en el teléfono',
    unsaved:
      'Tus últimos cambios no se guardaron. Libera espacio y reintenta antes de cerrar la app.',
    unreadable:
      'No pudimos leer tus datos guardados. No los borramos, pero los cambios nuevos no se guardan.',
    newer_version:
      'Tus datos son de una versión más nueva de Morocota. Actualiza la app para verlos; mientras tanto, los cambios no se guardan.',
    restart: 'Empezar de nuevo',
    restartTitle: '¿Empezar de nuevo?',
    restartMessage:
      'Apartamos una copia de los datos dañados en el teléfono y guardamos lo que ves ahora.',
  },
  en: {
    saveFailed: 'Could not save on this phone',
    unsaved:
      'Your last changes were not saved. Free some space and retry before you close the app.',
    unreadable:
      'We could not read your saved data. It was not deleted, but new changes are not saved.',
    newer_version:
      'Your data is from a newer version of Morocota. Update the app to see it; until then, changes are not saved.',
    restart: 'Start again',
    restartTitle: 'Start again?',
    restartMessage: 'We keep a copy of the damaged data on the phone and save what you see now.',
  },
});
