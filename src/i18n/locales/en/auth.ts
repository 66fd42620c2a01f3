export const auth = {
  signIn: 'Sign in',
  signInAgain: 'Sign in again',
  exportFirst: 'Export CSV first',
  unsyncedLoss: {
    one: "{{count}} change isn't in your cloud copy and will be lost for good.",
    other: "{{count}} changes aren't in your cloud copy and will be lost for good.",
  },
  unverifiedLoss:
    "Your session ended, so we can't check your cloud copy. This phone may hold the only one.",
  email: {
    message:
      'Keep a private cloud copy and use it on all your phones. No password: we email you a code.',
    label: 'Email',
    placeholder: 'you@example.com',
    send: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    label: '6-digit code',
    verify: 'Verify',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
  },
  errors: {
    invalidEmail: 'Enter an email address like you@example.com.',
    wrongCode: "That code isn't right. Check the newest email and try again.",
    expiredCode: 'That code no longer works. Send a new one.',
    rateLimited: {
      one: 'Too many tries. Try again in {{count}} minute.',
      other: 'Too many tries. Try again in {{count}} minutes.',
    },
    rateLimitedHours: {
      one: 'Too many tries. Try again in {{count}} hour.',
      other: 'Too many tries. Try again in {{count}} hours.',
    },
    timeout: 'The server took too long to answer. Try again.',
    offline: 'No connection. Check your internet and try again.',
    server: 'Something went wrong on our side. Try again in a moment.',
    device: "Couldn't finish. Check that your phone has free space, then try again.",
  },
  localData: {
    keepTitle: "Keep what's on this phone?",
    keepMessage: 'Your accounts and entries will join the cloud copy of {{email}}.',
    keep: 'Keep my data',
    decline: "Don't keep it",
    eraseTitle: "Erase this phone's data?",
    eraseMessage:
      'Its accounts and entries will be gone for good, and your cloud copy will take their place.',
    erase: 'Erase and sign in',
    otherTitle: "This phone holds someone else's data",
    otherMessage:
      "It belongs to {{email}} and can't join your account. To sign in, erase it from this phone.",
    otherUnsynced: {
      one: '{{count}} of their changes was never synced and will be lost.',
      other: '{{count}} of their changes were never synced and will be lost.',
    },
  },
  firstSync: {
    title: 'Getting your data',
    uploadTitle: 'Saving your cloud copy',
    message: "You're signed in. You can use Emberlog while this finishes.",
    interrupted: 'Sync was interrupted. It will pick up where it left off.',
    count: '{{done}} of {{total}}',
    continue: 'Continue',
  },
  profile: {
    guest: 'Guest',
    guestMessage: 'Your data is only on this phone. Sign in for a private cloud copy.',
    signedOut: 'Signed out',
    signedOutMessage: 'Sign in as {{email}} to sync this data again.',
    expired: 'Your session ended. Your data is safe on this phone.',
  },
  sync: {
    title: 'Cloud sync',
    stopped: 'Sync is off',
    syncing: 'Syncing…',
    upload: 'Uploading… {{percent}}',
    download: 'Downloading… {{percent}}',
    synced: 'Synced',
    syncedJustNow: 'Synced just now',
    offline: 'Offline',
    failed: "Couldn't sync",
    recordLimitReached: 'Your cloud copy is full',
    waiting: {
      one: '{{count}} change waiting',
      other: '{{count}} changes waiting',
    },
    unreadable: {
      one: 'Update Emberlog to see {{count}} change from another phone.',
      other: 'Update Emberlog to see {{count}} changes from another phone.',
    },
  },
  rejected: {
    banner: {
      one: "{{count}} change couldn't be synced.",
      other: "{{count}} changes couldn't be synced.",
    },
    show: 'Show',
    title: 'Not synced',
    message:
      "The server didn't accept these. They're safe on this phone. Edit and save one to send it again.",
    types: {
      account: 'Account',
      category: 'Category',
      transaction: 'Entry',
      valuation: 'Account value',
      preferences: 'Preferences',
      fiPlan: 'Independence plan',
      recurringRule: 'Repeating entry',
    },
  },
  diagnostics: {
    title: 'Share diagnostics',
    message:
      'Anonymous crash reports and which screens and features you use. Never amounts or notes.',
  },
  signOut: {
    row: 'Sign out',
    title: 'Sign out?',
    allSynced: 'Everything is in your cloud copy. Keep your data on this phone too?',
    expired: 'Keep your data on this phone?',
    unsynced: {
      one: "{{count}} change isn't synced yet. If you keep your data, it syncs when you sign in again.",
      other:
        "{{count}} changes aren't synced yet. If you keep your data, they sync when you sign in again.",
    },
    keep: 'Keep data and sign out',
    remove: 'Remove data and sign out',
    removeTitle: 'Remove your data from this phone?',
    done: "You're signed out.",
  },
  deleteAll: {
    row: 'Delete all data',
    scopeTitle: 'Delete your data from where?',
    scopeMessage:
      "This phone: you're signed out and your cloud copy stays. Everywhere: your account and its cloud copy go too.",
    phone: 'This phone',
    everywhere: 'Everywhere',
    phoneTitle: 'Delete everything on this phone?',
    guestMessage:
      "Your accounts, entries and categories will be erased from this phone. This can't be undone.",
    phoneMessage:
      "You'll be signed out. Sign in again to get everything back from your cloud copy.",
    everywhereTitle: 'Delete your account?',
    everywhereMessage:
      "{{email}}, its cloud copy and this phone's data will be deleted for good. Your other phones are signed out and keep what they hold.",
    done: 'Your data was deleted.',
    failed:
      "The server didn't confirm, so this phone wasn't erased. Check your connection and try again.",
    signInFirst: 'Sign in again to delete your account.',
  },
  recovery: {
    title: 'Something went wrong',
    message: "Emberlog couldn't show this screen. Everything you saved is safe on this phone.",
  },
} as const;
