export const account = {
  title: 'Account',
  offer: {
    title: 'Sign in to restore',
    description: 'Used Railsight on another phone?',
    dismiss: 'Hide this tip',
  },
  signedOut: {
    title: 'Back up and sync',
    message:
      'Your records are on this phone. Sign in to back them up and use them on your other devices.',
  },
  expired: {
    title: 'Sync is paused',
    message:
      'You were signed out. Your records are still on this phone. Sign in again to sync them.',
  },
  signIn: {
    title: 'Sign in',
    done: 'You are signed in.',
  },
  email: {
    title: 'Keep your progress',
    message: 'We email you a code. No password needed.',
    label: 'Email address',
    placeholder: 'name@example.com',
    send: 'Send code',
    benefits: {
      backup: 'Games, drills and your streak are backed up.',
      devices: 'The same records on every phone and tablet.',
      offline: 'Everything still works offline.',
    },
  },
  code: {
    title: 'Check your email',
    message: 'We sent a 6-digit code to {{email}}.',
    label: 'Sign-in code',
    hint: 'No email? Look in your spam folder.',
    verify: 'Continue',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'A new code is on its way.',
    changeEmail: 'Use another address',
  },
  policy: {
    title: 'Merge or replace?',
    message: 'This phone has records from another account, {{email}}.',
    merge: {
      title: 'Merge',
      description: 'Keep them, and add them to {{email}}.',
      action: 'Merge and sign in',
    },
    replace: {
      title: 'Replace',
      description:
        'Remove them from this phone, and load the records of {{email}}.',
      action: 'Replace and sign in',
    },
    unsynced_one: '{{number}} change was never synced and will be lost.',
    unsynced_other: '{{number}} changes were never synced and will be lost.',
  },
  status: {
    idle: {
      title: 'Everything is synced',
      description: 'Your records are backed up.',
    },
    partial: {
      title: 'Partly synced',
      description: 'Some records need a look.',
    },
    syncing: {
      title: 'Syncing…',
      description: 'Fetching your latest records.',
    },
    retrying: {
      title: 'Sync failed, trying again',
      description: 'Your records are safe on this phone.',
    },
    offline: {
      title: 'You are offline',
      description: 'Sync resumes when you reconnect.',
    },
    pending_one: '{{number}} change is waiting to be sent.',
    pending_other: '{{number}} changes are waiting to be sent.',
    syncNow: 'Sync now',
  },
  failed: {
    row_one: '{{number}} record was not synced',
    row_other: '{{number}} records were not synced',
    title: 'Records not synced',
    message:
      'The server did not accept these. They stay on this phone. Edit and save one to send it again, or try them all again.',
    changedOn: 'Changed {{date}}',
    field: 'Check: {{field}}',
    more: 'And {{number}} more',
    types: {
      position: 'Position',
      tableProfile: 'Table',
      attempt: 'Attempt',
      drillResult: 'Drill result',
      game: 'Game',
      goal: 'Goal',
      dailyEntry: 'Daily Position',
      streak: 'Streak',
      other: 'Record',
    },
    fields: {
      name: 'name',
      note: 'note',
      opponent: 'opponent',
      points: 'points',
      innings: 'innings',
      date: 'date',
      target: 'target',
      deadline: 'deadline',
    },
  },
  export: {
    title: 'Export records',
    description: 'Save a copy as a file',
    done: 'Your records were exported.',
  },
  restore: {
    title: 'Restore from a file',
    description: 'Bring back missing records',
    done_one: '{{restored}} record was restored.',
    done_other: '{{restored}} records were restored.',
    partial: 'Restored: {{restored}}. Damaged and skipped: {{rejected}}.',
    unchanged: 'You already have every record in this file.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your records stay on this phone and in your account. New changes sync when you sign in again.',
    unsynced_one:
      '{{number}} change is not synced yet. It stays only on this phone until you sign in again.',
    unsynced_other:
      '{{number}} changes are not synced yet. They stay only on this phone until you sign in again.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This removes {{email}} and its backup from the server, and signs out all your devices. It cannot be undone. The records on this phone stay.',
    done: 'Your account was deleted.',
  },
  notices: {
    recordRejected: 'A record could not be synced. See Settings.',
    sessionExpired: 'You were signed out. Sign in again in Settings to sync.',
  },
  errors: {
    email: 'Enter an email address like name@example.com.',
    codeIncomplete: 'Enter all 6 digits.',
    codeIncorrect: 'That code is not right. Check the latest email.',
    codeExpired: 'That code has expired. Send a new one.',
    codeExhausted: 'Too many wrong tries. Send a new code.',
    rateLimited_one: 'Too many tries. Try again in {{count}} minute.',
    rateLimited_other: 'Too many tries. Try again in {{count}} minutes.',
    network: 'Could not reach the server. Check your connection and try again.',
    server: 'The server has a problem. Try again in a moment.',
    device:
      'This phone could not finish that. Check its free space and try again.',
    fileTooLarge: 'That file is too large. The limit is {{size}} MB.',
    fileInvalid: 'That file is not a Railsight export.',
  },
};
