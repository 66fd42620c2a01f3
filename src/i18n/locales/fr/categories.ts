import type { Messages } from '../../messages';

export const categories: Messages['categories'] = {
  title: 'Catégories',
  add: 'Ajouter une catégorie',
  archived: 'Archivées',
  newTitle: 'Nouvelle catégorie',
  editTitle: 'Modifier la catégorie',
  name: 'Nom',
  icon: 'Icône',
  iconOption: 'Icône {{number}} sur {{total}}',
  changeIcon: 'Changer d’icône',
  keywords: 'Mots-clés',
  keywordsHint: 'Quand vous dites ou tapez l’un d’eux, l’assistant choisit cette catégorie.',
  keywordPlaceholder: 'Un mot ou un magasin',
  addKeyword: 'Ajouter le mot-clé',
  removeKeyword: 'Retirer {{keyword}}',
  archive: 'Archiver',
  archiveHint: 'La masque pour les nouvelles opérations. Les anciennes la gardent.',
  unarchive: 'Désarchiver',
  delete: 'Supprimer la catégorie',
  deleted: 'Catégorie supprimée',
  usedByEntries: {
    one: '{{count}} opération utilise cette catégorie : elle ne peut pas être supprimée.',
    other: '{{count}} opérations utilisent cette catégorie : elle ne peut pas être supprimée.',
  },
  usedByRules:
    'Une opération récurrente utilise cette catégorie : elle ne peut pas être supprimée.',
  fallbackHint: 'Les opérations sans autre catégorie arrivent ici : celle-ci reste donc toujours.',
  errors: {
    nameRequired: 'Saisissez un nom.',
    nameTaken: 'Une autre catégorie porte ce nom.',
    tooLong: '{{max}} caractères au maximum.',
    tooManyKeywords: 'Une catégorie accepte {{max}} mots-clés au maximum.',
  },
};
