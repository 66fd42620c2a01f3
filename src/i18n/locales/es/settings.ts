import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  overline: 'Preferencias',
  sections: {
    general: 'General',
    data: 'Tus datos',
    privacy: 'Privacidad',
  },
  baseCurrency: 'Moneda base',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: 'Idioma',
  systemLanguage: 'Igual que el teléfono',
  defaultAccount: 'Cuenta predeterminada',
  noAccount: 'Añadir',
  importCsv: 'Importar CSV',
  exportCsv: 'Exportar CSV',
  hideAmounts: 'Ocultar importes',
  version: 'Versión {{version}}',
  appLock: {
    title: 'Bloqueo de la app',
    description: 'Cara, huella o código',
    confirmPrompt: 'Confirma que eres tú',
    unlockPrompt: 'Desbloquear Emberlog',
    lockedTitle: 'Emberlog está bloqueado',
    lockedMessage: 'Usa tu cara, tu huella o tu código para continuar.',
    unlock: 'Desbloquear',
    passcodeNeeded: 'Primero crea un código en los ajustes del teléfono.',
    turnedOff: 'El bloqueo se desactivó porque este teléfono no tiene código.',
  },
  privacy: {
    title: 'Qué sale de este teléfono',
    summaryTitle: 'Tu dinero es cosa tuya',
    summary:
      'Sin anuncios ni rastreadores, y no se vende nada. Emberlog solo habla con su propio servidor, y solo como se indica aquí.',
    sections: {
      onDevice: 'Nunca se envía',
      everyone: 'Con o sin sesión',
      signedIn: 'Solo si inicias sesión',
    },
    voice: {
      title: 'Tu voz',
      text: 'La voz se reconoce y se interpreta en este teléfono. El audio nunca se guarda ni se envía.',
    },
    guest: {
      title: 'Los datos de un invitado',
      text: 'Hasta que inicies sesión, Emberlog no sube tus cuentas ni tus movimientos. Con una sola moneda, no se conecta nunca.',
    },
    rates: {
      title: 'Tipos de cambio',
      text: 'Con una segunda moneda, la app descarga los tipos una vez al día, y los anteriores desde el primer año de tu historial. El servidor ve ese año y tu dirección IP, pero ningún nombre, moneda ni importe.',
    },
    files: {
      title: 'Archivos que compartes',
      text: 'Una exportación o una copia solo va adonde tú la envíes. No está cifrada: quien tenga el archivo puede leerla.',
    },
    phoneBackup: {
      title: 'La copia del propio teléfono',
      ios: 'Si la copia en iCloud está activada, incluye tus datos de Emberlog. Puedes excluir Emberlog en los ajustes de iCloud.',
      android:
        'La copia de Android y la transferencia entre teléfonos no incluyen tus datos. Para llevarlos a otro teléfono, inicia sesión o crea una copia.',
    },
    email: {
      title: 'Tu correo electrónico',
      text: 'Se envía junto con el idioma de la app para mandarte un código, y se conserva para identificar tu cuenta.',
    },
    cloudCopy: {
      title: 'Tu copia en la nube',
      text: 'Con la sincronización activada, tus cuentas, movimientos con sus notas y frases, valores, categorías, recurrentes, plan y preferencias se guardan en el servidor de Emberlog. Viajan cifrados, pero no de extremo a extremo. Al eliminar todos los datos puedes borrarlos también allí.',
    },
    diagnostics: {
      title: 'Diagnósticos',
      text: 'Los nombres de las pantallas y funciones que usas, y el tipo de cada fallo. No llevan importes, notas ni frases, ni se vinculan a tu cuenta. Puedes desactivarlos en Ajustes.',
    },
  },
};
