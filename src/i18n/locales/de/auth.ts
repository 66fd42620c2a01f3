import type { Messages } from '../../messages';

export const auth: Messages['auth'] = {
  signIn: 'Anmelden',
  signInAgain: 'Erneut anmelden',
  exportFirst: 'Erst CSV exportieren',
  unsyncedLoss: {
    one: '{{count}} Änderung fehlt in deiner Cloud-Kopie und geht endgültig verloren.',
    other: '{{count}} Änderungen fehlen in deiner Cloud-Kopie und gehen endgültig verloren.',
  },
  unverifiedLoss:
    'Deine Sitzung ist beendet, daher können wir deine Cloud-Kopie nicht prüfen. Vielleicht liegt die einzige Kopie auf diesem Handy.',
  email: {
    message:
      'Sichere deine Daten in einer privaten Cloud-Kopie und nutze sie auf all deinen Handys. Ohne Passwort: Wir mailen dir einen Code.',
    label: 'E-Mail',
    placeholder: 'du@example.com',
    send: 'Code senden',
  },
  code: {
    title: 'Sieh in dein Postfach',
    message: 'Wir haben einen 6-stelligen Code an {{email}} gesendet. Er gilt 10 Minuten.',
    label: '6-stelliger Code',
    verify: 'Bestätigen',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{time}}',
  },
  errors: {
    invalidEmail: 'Gib eine E-Mail-Adresse wie du@example.com ein.',
    wrongCode: 'Der Code stimmt nicht. Prüfe die neueste E-Mail und versuche es erneut.',
    expiredCode: 'Der Code gilt nicht mehr. Fordere einen neuen an.',
    rateLimited: {
      one: 'Zu viele Versuche. Versuche es in {{count}} Minute erneut.',
      other: 'Zu viele Versuche. Versuche es in {{count}} Minuten erneut.',
    },
    rateLimitedHours: {
      one: 'Zu viele Versuche. Versuche es in {{count}} Stunde erneut.',
      other: 'Zu viele Versuche. Versuche es in {{count}} Stunden erneut.',
    },
    timeout: 'Der Server hat zu lange gebraucht. Versuche es erneut.',
    offline: 'Keine Verbindung. Prüfe dein Internet und versuche es erneut.',
    server: 'Bei uns ist etwas schiefgegangen. Versuche es gleich noch einmal.',
    device:
      'Das hat nicht geklappt. Prüfe den freien Speicher deines Handys und versuche es erneut.',
  },
  localData: {
    keepTitle: 'Daten auf diesem Handy behalten?',
    keepMessage: 'Deine Konten und Einträge kommen in die Cloud-Kopie von {{email}}.',
    keep: 'Daten behalten',
    decline: 'Nicht behalten',
    eraseTitle: 'Daten auf diesem Handy löschen?',
    eraseMessage:
      'Konten und Einträge werden endgültig gelöscht und durch deine Cloud-Kopie ersetzt.',
    erase: 'Löschen und anmelden',
    otherTitle: 'Auf diesem Handy sind Daten einer anderen Person',
    otherMessage:
      'Sie gehören {{email}} und können nicht übernommen werden. Lösche sie von diesem Handy, um dich anzumelden.',
    otherUnsynced: {
      one: '{{count}} nicht synchronisierte Änderung geht dabei verloren.',
      other: '{{count}} nicht synchronisierte Änderungen gehen dabei verloren.',
    },
  },
  firstSync: {
    title: 'Deine Daten werden geladen',
    uploadTitle: 'Cloud-Kopie wird gespeichert',
    message: 'Du bist angemeldet. Du kannst Emberlog schon jetzt nutzen.',
    interrupted: 'Die Synchronisierung wurde unterbrochen und wird später fortgesetzt.',
    count: '{{done}} von {{total}}',
    continue: 'Weiter',
  },
  profile: {
    guest: 'Gast',
    guestMessage:
      'Deine Daten sind nur auf diesem Handy. Melde dich für eine private Cloud-Kopie an.',
    signedOut: 'Abgemeldet',
    signedOutMessage: 'Melde dich als {{email}} an, um wieder zu synchronisieren.',
    expired: 'Deine Sitzung ist beendet. Deine Daten bleiben auf diesem Handy.',
  },
  sync: {
    title: 'Cloud-Sync',
    stopped: 'Sync ist aus',
    syncing: 'Wird synchronisiert …',
    upload: 'Wird hochgeladen … {{percent}}',
    download: 'Wird geladen … {{percent}}',
    synced: 'Synchronisiert',
    syncedJustNow: 'Gerade synchronisiert',
    offline: 'Offline',
    failed: 'Sync fehlgeschlagen',
    recordLimitReached: 'Deine Cloud-Kopie ist voll',
    waiting: {
      one: '{{count}} Änderung wartet',
      other: '{{count}} Änderungen warten',
    },
    unreadable: {
      one: 'Aktualisiere Emberlog, um {{count}} Änderung von einem anderen Handy zu sehen.',
      other: 'Aktualisiere Emberlog, um {{count}} Änderungen von einem anderen Handy zu sehen.',
    },
  },
  rejected: {
    banner: {
      one: '{{count}} Änderung wurde nicht synchronisiert.',
      other: '{{count}} Änderungen wurden nicht synchronisiert.',
    },
    show: 'Anzeigen',
    title: 'Nicht synchronisiert',
    message:
      'Der Server hat sie nicht angenommen. Sie bleiben auf diesem Handy. Bearbeite und speichere sie, um sie erneut zu senden.',
    types: {
      account: 'Konto',
      category: 'Kategorie',
      transaction: 'Eintrag',
      valuation: 'Kontowert',
      preferences: 'Einstellungen',
      fiPlan: 'Unabhängigkeitsplan',
      recurringRule: 'Wiederkehrender Eintrag',
    },
  },
  diagnostics: {
    title: 'Diagnosedaten teilen',
    message:
      'Anonyme Absturzberichte und genutzte Ansichten und Funktionen. Nie Beträge oder Notizen.',
  },
  signOut: {
    row: 'Abmelden',
    title: 'Abmelden?',
    allSynced: 'Alles ist in deiner Cloud-Kopie. Sollen die Daten auch auf diesem Handy bleiben?',
    expired: 'Sollen die Daten auf diesem Handy bleiben?',
    unsynced: {
      one: '{{count}} Änderung ist noch nicht synchronisiert. Behältst du die Daten, passiert das bei der nächsten Anmeldung.',
      other:
        '{{count}} Änderungen sind noch nicht synchronisiert. Behältst du die Daten, passiert das bei der nächsten Anmeldung.',
    },
    keep: 'Behalten und abmelden',
    remove: 'Entfernen und abmelden',
    removeTitle: 'Daten von diesem Handy entfernen?',
    done: 'Du bist abgemeldet.',
  },
  deleteAll: {
    row: 'Alle Daten löschen',
    scopeTitle: 'Wo sollen deine Daten gelöscht werden?',
    scopeMessage:
      'Dieses Handy: Du wirst abgemeldet, die Cloud-Kopie bleibt. Überall: Auch dein Benutzerkonto und die Cloud-Kopie werden gelöscht.',
    phone: 'Dieses Handy',
    everywhere: 'Überall',
    phoneTitle: 'Alles auf diesem Handy löschen?',
    guestMessage:
      'Deine Konten, Einträge und Kategorien werden von diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.',
    phoneMessage:
      'Du wirst abgemeldet. Melde dich wieder an, um alles aus deiner Cloud-Kopie zurückzuholen.',
    everywhereTitle: 'Benutzerkonto löschen?',
    everywhereMessage:
      '{{email}}, die Cloud-Kopie und die Daten auf diesem Handy werden endgültig gelöscht. Deine anderen Handys werden abgemeldet und behalten ihre Daten.',
    done: 'Deine Daten wurden gelöscht.',
    failed:
      'Der Server hat nicht bestätigt, daher wurde hier nichts gelöscht. Prüfe die Verbindung und versuche es erneut.',
    signInFirst: 'Melde dich erneut an, um dein Benutzerkonto zu löschen.',
  },
  recovery: {
    title: 'Etwas ist schiefgegangen',
    message:
      'Emberlog konnte diese Ansicht nicht zeigen. Alles Gespeicherte ist sicher auf diesem Handy.',
  },
};
