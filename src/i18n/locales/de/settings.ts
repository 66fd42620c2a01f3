import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  overline: 'Deine App',
  sections: {
    general: 'Allgemein',
    data: 'Deine Daten',
    privacy: 'Datenschutz',
  },
  baseCurrency: 'Basiswährung',
  theme: 'Design',
  themes: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: 'Sprache',
  systemLanguage: 'Wie das Handy',
  defaultAccount: 'Standardkonto',
  noAccount: 'Hinzufügen',
  importCsv: 'CSV importieren',
  exportCsv: 'CSV exportieren',
  hideAmounts: 'Beträge ausblenden',
  version: 'Version {{version}}',
  appLock: {
    title: 'App-Sperre',
    description: 'Gesicht, Finger oder Code',
    confirmPrompt: 'Bestätige, dass du es bist',
    unlockPrompt: 'Emberlog entsperren',
    lockedTitle: 'Emberlog ist gesperrt',
    lockedMessage: 'Weiter geht es mit Gesicht, Finger oder Code.',
    unlock: 'Entsperren',
    passcodeNeeded: 'Lege zuerst in den Einstellungen deines Handys einen Code fest.',
    turnedOff: 'Die App-Sperre ist aus, weil dieses Handy keinen Code hat.',
  },
  privacy: {
    title: 'Was dein Handy verlässt',
    summaryTitle: 'Dein Geld ist deine Sache',
    summary:
      'Keine Werbung, keine Tracker, nichts wird verkauft. Emberlog spricht nur mit dem eigenen Server, und nur wie hier beschrieben.',
    sections: {
      onDevice: 'Wird nie gesendet',
      everyone: 'Mit oder ohne Anmeldung',
      signedIn: 'Nur mit Anmeldung',
    },
    voice: {
      title: 'Deine Stimme',
      text: 'Sprache wird auf diesem Handy erkannt und verstanden. Ton wird nie gespeichert oder gesendet.',
    },
    guest: {
      title: 'Daten als Gast',
      text: 'Bis du dich anmeldest, lädt Emberlog weder Konten noch Einträge hoch. Mit nur einer Währung baut es gar keine Verbindung auf.',
    },
    rates: {
      title: 'Wechselkurse',
      text: 'Mit einer zweiten Währung lädt die App einmal täglich Kurse, dazu frühere ab dem ersten Jahr deines Verlaufs. Der Server sieht dieses Jahr und deine IP-Adresse, aber weder Namen noch Währung oder Betrag.',
    },
    files: {
      title: 'Dateien, die du teilst',
      text: 'Ein Export oder Backup geht nur dorthin, wohin du es schickst. Es ist nicht verschlüsselt: Wer die Datei hat, kann sie lesen.',
    },
    phoneBackup: {
      title: 'Das Backup deines Handys',
      ios: 'Ist das iCloud-Backup an, enthält es deine Emberlog-Daten. In den iCloud-Einstellungen kannst du Emberlog ausnehmen.',
      android:
        'Android-Backup und Geräteumzug lassen deine Daten aus. Für ein neues Handy melde dich an oder erstelle ein Backup.',
    },
    email: {
      title: 'Deine E-Mail-Adresse',
      text: 'Sie wird mit der Sprache der App gesendet, um dir einen Anmeldecode zu schicken, und bleibt als Kennung deines Kontos gespeichert.',
    },
    cloudCopy: {
      title: 'Deine Cloud-Kopie',
      text: 'Mit Cloud-Sync liegen deine Konten, Einträge samt Notizen und Sätzen, Werte, Kategorien, Wiederholungen, dein Plan und deine Vorgaben auf dem Emberlog-Server. Sie werden verschlüsselt übertragen, aber nicht Ende-zu-Ende. Beim Löschen aller Daten kannst du sie auch dort entfernen.',
    },
    diagnostics: {
      title: 'Diagnosedaten',
      text: 'Die Namen genutzter Bildschirme und Funktionen und die Art eines Absturzes. Ohne Beträge, Notizen oder Sätze und ohne Bezug zu deinem Konto. Du kannst sie in den Einstellungen abschalten.',
    },
  },
};
