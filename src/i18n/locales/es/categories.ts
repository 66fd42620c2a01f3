import type { Messages } from '../../messages';

export const categories: Messages['categories'] = {
  title: 'Categorías',
  add: 'Añadir categoría',
  archived: 'Archivadas',
  newTitle: 'Nueva categoría',
  editTitle: 'Editar categoría',
  name: 'Nombre',
  icon: 'Icono',
  iconOption: 'Icono {{number}} de {{total}}',
  changeIcon: 'Cambiar icono',
  keywords: 'Palabras clave',
  keywordsHint: 'Cuando digas o escribas una de ellas, el asistente elegirá esta categoría.',
  keywordPlaceholder: 'Una palabra o una tienda',
  addKeyword: 'Añadir palabra clave',
  removeKeyword: 'Quitar {{keyword}}',
  archive: 'Archivar',
  archiveHint: 'La oculta en los movimientos nuevos. Los anteriores la conservan.',
  unarchive: 'Desarchivar',
  delete: 'Eliminar categoría',
  deleted: 'Categoría eliminada',
  usedByEntries: {
    one: '{{count}} movimiento usa esta categoría, así que no se puede eliminar.',
    other: '{{count}} movimientos usan esta categoría, así que no se puede eliminar.',
  },
  usedByRules: 'Un movimiento recurrente usa esta categoría, así que no se puede eliminar.',
  fallbackHint:
    'Aquí van los movimientos que no encajan en otra, así que esta categoría siempre se queda.',
  errors: {
    nameRequired: 'Escribe un nombre.',
    nameTaken: 'Otra categoría ya tiene este nombre.',
    tooLong: 'Usa como máximo {{max}} caracteres.',
    tooManyKeywords: 'Una categoría admite como máximo {{max}} palabras clave.',
  },
};
