export const backup = {
  title: 'Backup and restore',
  lastBackup: 'Last backup',
  never: 'None yet',
  create: {
    title: 'Back up everything',
    text: "One file with your accounts, entries, categories and plan. It isn't encrypted, so keep it somewhere private, away from this phone.",
    action: 'Create backup',
  },
  restore: {
    title: 'Restore',
    text: 'Go back to a backup, or move in from another phone. You see what the file holds before anything changes.',
    choose: 'Choose a backup file',
    action: 'Restore this backup',
    done: 'Backup restored',
  },
  contents: {
    date: 'Backup from',
    title: 'In this file',
    transactions: 'Entries',
    valuations: 'Value updates',
  },
  confirm: {
    title: 'Replace your data?',
    message:
      'Everything goes back to how it was on {{date}}. What you added or changed since is lost. With cloud sync on, your other phones follow.',
    action: 'Replace my data',
  },
  progress: {
    exporting: 'Creating your backup',
    inspecting: 'Checking the file',
    restoring: 'Restoring your data',
  },
  errors: {
    notBackup:
      "This file isn't an Emberlog backup. Nothing was changed. For a spreadsheet, use Import CSV.",
    newerVersion:
      'This backup is from a newer version of Emberlog. Nothing was changed. Update the app, then try again.',
    damaged:
      'This backup is incomplete or was edited. Nothing was changed. Try another copy of it.',
    tooLarge: 'A backup can be at most {{size}} MB. Nothing was changed.',
    failed:
      "That didn't work, and nothing was changed. Check that your phone has free space, then try again.",
  },
  reminder: {
    title: 'Back up your entries',
    text: 'No backup in the last month',
    dismiss: 'Remind me next month',
  },
} as const;
