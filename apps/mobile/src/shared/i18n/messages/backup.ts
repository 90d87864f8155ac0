import { defineMessages } from '../defineMessages';

export const backup = defineMessages({
  es: {
    export: 'Exportar mis datos',
    exportHelp: 'Perfiles de pago, lista y tasas propias',
    import: 'Importar datos',
    importHelp: 'Agrega lo que falte, sin borrar nada',
    imported: 'Datos importados',
    errors: {
      too_large: 'El archivo pasa de 2 MB.',
      not_a_backup: 'Ese archivo no es un respaldo de Morocota.',
      damaged: 'El respaldo está dañado. No cambiamos nada.',
      newer_version: 'El respaldo es de una versión más nueva. Actualiza la app.',
      storage: 'No se pudo leer o guardar en el teléfono. No cambiamos nada.',
    },
  },
  en: {
    export: 'Export my data',
    exportHelp: 'Payment profiles, list and custom rates',
    import: 'Import data',
    importHelp: 'Adds what is missing and deletes nothing',
    imported: 'Data imported',
    errors: {
      too_large: 'The file is over 2 MB.',
      not_a_backup: 'That file is not a Morocota backup.',
      damaged: 'The backup is damaged. Nothing was changed.',
      newer_version: 'The backup is from a newer version. Update the app.',
      storage: 'Could not read or save on this phone. Nothing was changed.',
    },
  },
});
