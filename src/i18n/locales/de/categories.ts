import type { Messages } from '../../messages';

export const categories: Messages['categories'] = {
  title: 'Kategorien',
  add: 'Kategorie hinzufügen',
  archived: 'Archiviert',
  newTitle: 'Neue Kategorie',
  editTitle: 'Kategorie bearbeiten',
  name: 'Name',
  icon: 'Symbol',
  iconOption: 'Symbol {{number}} von {{total}}',
  changeIcon: 'Symbol ändern',
  keywords: 'Stichwörter',
  keywordsHint: 'Sagst oder tippst du eines davon, wählt der Assistent diese Kategorie.',
  keywordPlaceholder: 'Ein Wort oder ein Laden',
  addKeyword: 'Stichwort hinzufügen',
  removeKeyword: '{{keyword}} entfernen',
  archive: 'Archivieren',
  archiveHint: 'Blendet sie für neue Einträge aus. Bisherige behalten sie.',
  unarchive: 'Wieder aktivieren',
  delete: 'Kategorie löschen',
  deleted: 'Kategorie gelöscht',
  usedByEntries: {
    one: '{{count}} Eintrag nutzt diese Kategorie, daher lässt sie sich nicht löschen.',
    other: '{{count}} Einträge nutzen diese Kategorie, daher lässt sie sich nicht löschen.',
  },
  usedByRules:
    'Ein wiederkehrender Eintrag nutzt diese Kategorie, daher lässt sie sich nicht löschen.',
  fallbackHint:
    'Hier landet alles, was sonst nirgends passt. Diese Kategorie bleibt deshalb immer.',
  errors: {
    nameRequired: 'Gib einen Namen ein.',
    nameTaken: 'Eine andere Kategorie heißt schon so.',
    tooLong: 'Höchstens {{max}} Zeichen.',
    tooManyKeywords: 'Eine Kategorie kann höchstens {{max}} Stichwörter haben.',
  },
};
