import type { Messages } from '../../messages';

export const recurring: Messages['recurring'] = {
  title: 'Wiederkehrend',
  add: 'Wiederholung anlegen',
  emptyTitle: 'Einmal eintragen genügt',
  emptyMessage:
    'Miete, Gehalt und Abos tragen sich selbst ein. Leg hier einen Eintrag an oder sag dem Assistenten „Miete 900 jeden Monat“.',
  states: {
    active: 'Aktiv',
    paused: 'Pausiert',
    ended: 'Beendet',
  },
  nextOn: 'Nächster: {{date}}',
  accountUnavailable: 'Das Konto ist archiviert oder gelöscht',
  newTitle: 'Neue Wiederholung',
  editTitle: 'Wiederholung bearbeiten',
  edit: 'Bearbeiten',
  editHint: 'Änderungen gelten nur für künftige Einträge.',
  pause: 'Pausieren',
  pauseHint: 'Bis du fortsetzt, wird nichts eingetragen.',
  resume: 'Fortsetzen',
  resumeHint: 'Termine während der Pause entfallen.',
  end: 'Beenden',
  endHint: 'Wähle den letzten Tag.',
  lastDay: 'Letzter Tag',
  endsOn: 'Bis {{date}}',
  removeEnd: 'Weiter wiederholen',
  removeEndHint: 'Entfernt den letzten Tag.',
  confirmEnd: {
    title: 'Am {{date}} beenden?',
    message: 'Einträge, die danach angelegt wurden, werden entfernt, außer du hast sie bearbeitet.',
  },
  delete: 'Aus dieser Liste entfernen',
  deleteHint: 'Bisherige Einträge bleiben.',
  deleted: 'Wiederholung entfernt',
  firstDate: 'Erster Termin',
  nextDate: 'Nächster Termin',
  dueNow: {
    one: 'Beim Speichern wird {{count}} Eintrag angelegt.',
    other: 'Beim Speichern werden {{count}} Einträge angelegt.',
  },
  errors: {
    pastDate: 'Der nächste Termin darf nicht in der Vergangenheit liegen.',
    afterEnd: 'Der nächste Termin darf nicht nach dem letzten Tag liegen.',
    tooFarBack: 'Das liegt zu weit zurück. Wähle einen späteren ersten Termin.',
  },
};
