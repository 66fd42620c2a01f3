import type { Messages } from '../../messages';

export const backup: Messages['backup'] = {
  title: 'Copia y restauración',
  lastBackup: 'Última copia',
  never: 'Ninguna aún',
  create: {
    title: 'Copia de todo',
    text: 'Un archivo con tus cuentas, movimientos, categorías y plan. No está cifrado: guárdalo en un lugar privado, fuera de este teléfono.',
    action: 'Crear copia',
  },
  restore: {
    title: 'Restaurar',
    text: 'Vuelve a una copia o trae tus datos de otro teléfono. Verás qué contiene el archivo antes de que cambie nada.',
    choose: 'Elegir un archivo de copia',
    action: 'Restaurar esta copia',
    done: 'Copia restaurada',
  },
  contents: {
    date: 'Copia del',
    title: 'En este archivo',
    transactions: 'Movimientos',
    valuations: 'Valoraciones',
  },
  confirm: {
    title: '¿Reemplazar tus datos?',
    message:
      'Todo vuelve a como estaba el {{date}}. Se pierde lo que añadiste o cambiaste después. Con la sincronización activada, tus otros teléfonos también cambian.',
    action: 'Reemplazar mis datos',
  },
  progress: {
    exporting: 'Creando tu copia',
    inspecting: 'Comprobando el archivo',
    restoring: 'Restaurando tus datos',
  },
  errors: {
    notBackup:
      'Este archivo no es una copia de Emberlog. No se cambió nada. Para una hoja de cálculo, usa Importar CSV.',
    newerVersion:
      'Esta copia es de una versión más reciente de Emberlog. No se cambió nada. Actualiza la app y reinténtalo.',
    damaged: 'Esta copia está incompleta o fue editada. No se cambió nada. Prueba con otra.',
    tooLarge: 'Una copia puede ocupar como máximo {{size}} MB. No se cambió nada.',
    failed:
      'No funcionó y no se cambió nada. Comprueba que el teléfono tenga espacio libre y reinténtalo.',
  },
  reminder: {
    title: 'Guarda una copia',
    text: 'Sin copia en el último mes',
    dismiss: 'Recordármelo el mes que viene',
  },
};
