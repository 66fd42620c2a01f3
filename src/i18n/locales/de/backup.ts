import type { Messages } from '../../messages';

export const backup: Messages['backup'] = {
  title: 'Backup',
  lastBackup: 'Letztes Backup',
  never: 'Noch keins',
  create: {
    title: 'Alles sichern',
    text: 'Eine Datei mit deinen Konten, Einträgen, Kategorien und deinem Plan. Sie ist nicht verschlüsselt: Bewahre sie privat und nicht nur auf diesem Handy auf.',
    action: 'Backup erstellen',
  },
  restore: {
    title: 'Wiederherstellen',
    text: 'Geh zu einem Backup zurück oder zieh von einem anderen Handy um. Du siehst den Inhalt, bevor sich etwas ändert.',
    choose: 'Backup-Datei wählen',
    action: 'Dieses Backup einspielen',
    done: 'Backup wiederhergestellt',
  },
  contents: {
    date: 'Backup vom',
    title: 'In dieser Datei',
    transactions: 'Einträge',
    valuations: 'Wertstände',
  },
  confirm: {
    title: 'Deine Daten ersetzen?',
    message:
      'Alles wird auf den Stand vom {{date}} gesetzt. Was du seitdem hinzugefügt oder geändert hast, geht verloren. Mit Cloud-Sync folgen deine anderen Handys.',
    action: 'Meine Daten ersetzen',
  },
  progress: {
    exporting: 'Backup wird erstellt',
    inspecting: 'Datei wird geprüft',
    restoring: 'Daten werden wiederhergestellt',
  },
  errors: {
    notBackup:
      'Diese Datei ist kein Emberlog-Backup. Nichts wurde geändert. Für Tabellen gibt es „CSV importieren“.',
    newerVersion:
      'Dieses Backup stammt aus einer neueren Emberlog-Version. Nichts wurde geändert. Aktualisiere die App und versuch es erneut.',
    damaged:
      'Dieses Backup ist unvollständig oder wurde verändert. Nichts wurde geändert. Versuch es mit einer anderen Kopie.',
    tooLarge: 'Ein Backup darf höchstens {{size}} MB groß sein. Nichts wurde geändert.',
    failed:
      'Das hat nicht geklappt, nichts wurde geändert. Prüfe den freien Speicher und versuch es erneut.',
  },
  reminder: {
    title: 'Sichere deine Einträge',
    text: 'Kein Backup im letzten Monat',
    dismiss: 'Nächsten Monat erinnern',
  },
};
