import type { Messages } from '../../messages';

export const auth: Messages['auth'] = {
  signIn: 'Iniciar sesión',
  signInAgain: 'Volver a iniciar sesión',
  exportFirst: 'Exportar CSV antes',
  unsyncedLoss: {
    one: '{{count}} cambio no está en tu copia en la nube y se perderá para siempre.',
    other: '{{count}} cambios no están en tu copia en la nube y se perderán para siempre.',
  },
  unverifiedLoss:
    'Tu sesión terminó y no podemos comprobar tu copia en la nube. Puede que este teléfono tenga la única.',
  email: {
    message:
      'Guarda una copia privada en la nube y úsala en todos tus teléfonos. Sin contraseña: te enviamos un código.',
    label: 'Correo electrónico',
    placeholder: 'tu@example.com',
    send: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Enviamos un código de 6 dígitos a {{email}}. Vale 10 minutos.',
    label: 'Código de 6 dígitos',
    verify: 'Verificar',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{time}}',
  },
  errors: {
    invalidEmail: 'Escribe un correo como tu@example.com.',
    wrongCode: 'Ese código no es correcto. Mira el último correo e inténtalo de nuevo.',
    expiredCode: 'Ese código ya no vale. Pide otro.',
    rateLimited: {
      one: 'Demasiados intentos. Prueba en {{count}} minuto.',
      other: 'Demasiados intentos. Prueba en {{count}} minutos.',
    },
    rateLimitedHours: {
      one: 'Demasiados intentos. Prueba en {{count}} hora.',
      other: 'Demasiados intentos. Prueba en {{count}} horas.',
    },
    timeout: 'El servidor tardó demasiado. Inténtalo de nuevo.',
    offline: 'Sin conexión. Revisa tu internet e inténtalo de nuevo.',
    server: 'Algo falló de nuestro lado. Inténtalo en un momento.',
    device: 'No se pudo terminar. Comprueba que tu teléfono tenga espacio e inténtalo de nuevo.',
  },
  localData: {
    keepTitle: '¿Conservar lo que hay en este teléfono?',
    keepMessage: 'Tus cuentas y movimientos se añadirán a la copia en la nube de {{email}}.',
    keep: 'Conservar mis datos',
    decline: 'No conservarlos',
    eraseTitle: '¿Borrar los datos de este teléfono?',
    eraseMessage:
      'Sus cuentas y movimientos se borrarán para siempre y tu copia en la nube ocupará su lugar.',
    erase: 'Borrar e iniciar sesión',
    otherTitle: 'Este teléfono tiene datos de otra persona',
    otherMessage:
      'Son de {{email}} y no pueden pasar a tu cuenta. Para iniciar sesión, bórralos de este teléfono.',
    otherUnsynced: {
      one: 'Se perderá {{count}} cambio suyo sin sincronizar.',
      other: 'Se perderán {{count}} cambios suyos sin sincronizar.',
    },
  },
  firstSync: {
    title: 'Trayendo tus datos',
    uploadTitle: 'Guardando tu copia en la nube',
    message: 'Sesión iniciada. Puedes usar Emberlog mientras termina.',
    interrupted: 'La sincronización se interrumpió. Seguirá donde se quedó.',
    count: '{{done}} de {{total}}',
    continue: 'Continuar',
  },
  profile: {
    guest: 'Invitado',
    guestMessage:
      'Tus datos solo están en este teléfono. Inicia sesión para tener una copia privada en la nube.',
    signedOut: 'Sesión cerrada',
    signedOutMessage: 'Inicia sesión como {{email}} para volver a sincronizar.',
    expired: 'Tu sesión terminó. Tus datos siguen en este teléfono.',
  },
  sync: {
    title: 'Sincronización en la nube',
    stopped: 'Sincronización desactivada',
    syncing: 'Sincronizando…',
    upload: 'Subiendo… {{percent}}',
    download: 'Descargando… {{percent}}',
    synced: 'Sincronizado',
    syncedJustNow: 'Recién sincronizado',
    offline: 'Sin conexión',
    failed: 'No se pudo sincronizar',
    recordLimitReached: 'Tu copia en la nube está llena',
    waiting: {
      one: '{{count}} cambio pendiente',
      other: '{{count}} cambios pendientes',
    },
    unreadable: {
      one: 'Actualiza Emberlog para ver {{count}} cambio de otro teléfono.',
      other: 'Actualiza Emberlog para ver {{count}} cambios de otro teléfono.',
    },
  },
  rejected: {
    banner: {
      one: 'No se pudo sincronizar {{count}} cambio.',
      other: 'No se pudieron sincronizar {{count}} cambios.',
    },
    show: 'Ver',
    title: 'Sin sincronizar',
    message:
      'El servidor no los aceptó. Siguen en este teléfono. Edita y guarda uno para volver a enviarlo.',
    types: {
      account: 'Cuenta',
      category: 'Categoría',
      transaction: 'Movimiento',
      valuation: 'Valor de la cuenta',
      preferences: 'Preferencias',
      fiPlan: 'Plan de independencia',
      recurringRule: 'Movimiento recurrente',
    },
  },
  diagnostics: {
    title: 'Compartir diagnósticos',
    message:
      'Informes de fallos anónimos y qué pantallas y funciones usas. Nunca importes ni notas.',
  },
  signOut: {
    row: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    allSynced: 'Todo está en tu copia en la nube. ¿Conservas los datos también en este teléfono?',
    expired: '¿Conservas los datos en este teléfono?',
    unsynced: {
      one: 'Hay {{count}} cambio sin sincronizar. Si conservas tus datos, se sincronizará cuando vuelvas a entrar.',
      other:
        'Hay {{count}} cambios sin sincronizar. Si conservas tus datos, se sincronizarán cuando vuelvas a entrar.',
    },
    keep: 'Conservar datos y salir',
    remove: 'Quitar datos y salir',
    removeTitle: '¿Quitar tus datos de este teléfono?',
    done: 'Has cerrado sesión.',
  },
  deleteAll: {
    row: 'Eliminar todos los datos',
    scopeTitle: '¿De dónde quieres eliminar tus datos?',
    scopeMessage:
      'Este teléfono: se cierra la sesión y tu copia en la nube se conserva. En todas partes: también se eliminan tu cuenta y su copia.',
    phone: 'Este teléfono',
    everywhere: 'En todas partes',
    phoneTitle: '¿Eliminar todo de este teléfono?',
    guestMessage:
      'Tus cuentas, movimientos y categorías se borrarán de este teléfono. No se puede deshacer.',
    phoneMessage:
      'Se cerrará tu sesión. Vuelve a entrar para recuperarlo todo de tu copia en la nube.',
    everywhereTitle: '¿Eliminar tu cuenta?',
    everywhereMessage:
      '{{email}}, su copia en la nube y los datos de este teléfono se eliminarán para siempre. Tus otros teléfonos cerrarán sesión y conservarán lo que tienen.',
    done: 'Tus datos se eliminaron.',
    failed:
      'El servidor no lo confirmó, así que no se borró este teléfono. Revisa tu conexión e inténtalo de nuevo.',
    signInFirst: 'Vuelve a iniciar sesión para eliminar tu cuenta.',
  },
  recovery: {
    title: 'Algo salió mal',
    message:
      'Emberlog no pudo mostrar esta pantalla. Todo lo que guardaste sigue en este teléfono.',
  },
};
