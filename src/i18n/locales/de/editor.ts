import type { Messages } from '../../messages';

export const editor: Messages['editor'] = {
  newTitle: 'Neuer Eintrag',
  editTitle: 'Eintrag bearbeiten',
  deleteEntry: 'Eintrag löschen',
  entryDeleted: 'Eintrag gelöscht',
  choose: 'Auswählen',
  notePlaceholder: 'Optional',
  amountReceived: 'Erhaltener Betrag',
  originalAmount: 'Ursprünglich {{amount}}',
  repeat: 'Wiederholen',
  never: 'Nie',
  oneOff: 'Einmalig',
  oneOffHint: 'Zählt nicht für deinen Unabhängigkeitsplan',
  noAccountTitle: 'Lege zuerst ein Konto an',
  noAccountMessage: 'Jeder Eintrag gehört zu einem Konto, etwa Bargeld.',
  errors: {
    accountRequired: 'Wähle ein Konto.',
    sameAccount: 'Wähle zwei verschiedene Konten.',
    toAmountRequired: 'Gib den erhaltenen Betrag ein.',
    tooLong: {
      one: 'Höchstens {{count}} Zeichen.',
      other: 'Höchstens {{count}} Zeichen.',
    },
  },
};
