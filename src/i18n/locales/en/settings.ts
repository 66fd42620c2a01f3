export const settings = {
  overline: 'Preferences',
  sections: {
    general: 'General',
    data: 'Your data',
    privacy: 'Privacy',
  },
  baseCurrency: 'Base currency',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  systemLanguage: 'Same as the phone',
  defaultAccount: 'Default account',
  noAccount: 'Add one',
  importCsv: 'Import CSV',
  exportCsv: 'Export CSV',
  hideAmounts: 'Hide amounts',
  version: 'Version {{version}}',
  appLock: {
    title: 'App lock',
    description: 'Face, fingerprint or passcode',
    confirmPrompt: "Confirm it's you",
    unlockPrompt: 'Unlock Emberlog',
    lockedTitle: 'Emberlog is locked',
    lockedMessage: 'Use your face, fingerprint or passcode to continue.',
    unlock: 'Unlock',
    passcodeNeeded: "Set a passcode in your phone's settings first.",
    turnedOff: 'App lock is off, because this phone has no passcode.',
  },
  privacy: {
    title: 'What leaves this phone',
    summaryTitle: 'Your money is your business',
    summary:
      'No ads, no trackers, and nothing is sold. Emberlog talks only to its own server, and only as listed here.',
    sections: {
      onDevice: 'Never sent',
      everyone: 'With or without signing in',
      signedIn: 'Only if you sign in',
    },
    voice: {
      title: 'Your voice',
      text: 'Speech is recognized and understood on this phone. Audio is never stored or sent.',
    },
    guest: {
      title: "A guest's records",
      text: 'Until you sign in, Emberlog uploads none of your accounts or entries. With one currency, it makes no connection at all.',
    },
    rates: {
      title: 'Exchange rates',
      text: 'With a second currency, the app downloads rates once a day, and past rates from the first year of your history. The server sees that year and your IP address, but no name, currency or amount.',
    },
    files: {
      title: 'Files you share',
      text: 'An export or a backup goes only where you send it. It is not encrypted, so anyone who has the file can read it.',
    },
    phoneBackup: {
      title: "Your phone's own backup",
      ios: 'If iCloud Backup is on, it includes your Emberlog records. You can leave Emberlog out in the iCloud settings.',
      android:
        "Android's backup and phone transfer leave your records out. To move them to a new phone, sign in or create a backup.",
    },
    email: {
      title: 'Your email address',
      text: "It is sent with the app's language, to mail you a sign-in code, and it is kept to identify your account.",
    },
    cloudCopy: {
      title: 'Your cloud copy',
      text: "With cloud sync on, your accounts, entries with their notes and phrases, values, categories, recurring entries, plan and preferences are stored on Emberlog's server. They are encrypted on the way, but not end to end. Delete all data can erase them there too.",
    },
    diagnostics: {
      title: 'Diagnostics',
      text: "The names of screens and features you use, and the kind of any crash. They carry no amounts, notes or phrases, and aren't tied to your account. You can turn them off in Settings.",
    },
  },
} as const;
