export const sync = {
  title: 'Sync',
  switchTitle: 'Sync this device',
  lastSynced: 'Last synced',
  syncNow: 'Sync now',
  account: 'Account',
  signIn: 'Sign in with Apple',
  signInFailure:
    'You could not be signed in. Check your connection and try again.',
  privacy:
    'Sync stores your counts, counter names, goals, favourites, reminder times and language on Dhakir’s server. It never asks for your name or email address.',
  introduction: {
    title: 'One history on all your devices',
    message:
      'Sign in to keep your counts, goal and streak the same everywhere. Dhakir works fully without an account.',
  },
  titles: {
    off: 'Off',
    signedOut: 'Signed out',
    signInNeeded: 'Sign in needed',
    deletionPending: 'Deletion pending',
    offline: 'Offline',
    offlineWithChanges: 'Offline, changes waiting',
    syncing: 'Syncing…',
    retrying: 'Not synced, trying again',
    upToDate: 'Up to date',
  },
  failedRecords_one: '{{count}} record not synced',
  failedRecords_other: '{{count}} records not synced',
  messages: {
    off: 'What you count stays on this device until you turn sync on.',
    signedOut:
      'Your history is still on this device. Sign in to sync it again.',
    signInNeeded:
      'Your history is safe on this device. Sign in again to carry on syncing.',
    deletionPending:
      'Your data has been deleted from this device. The server’s copy is still there, and will be deleted as soon as the server can be reached.',
    deletionAwaitsSignIn:
      'Your data has been deleted from this device. The server’s copy is still there. Sign in to the same account to delete it.',
    offline: 'Keep counting. Sync resumes when you are back online.',
    offlineWithChanges:
      'Your changes are saved on this device, and will be sent when you are back online.',
    syncing: 'You can keep counting in the meantime.',
    retrying:
      'The last sync did not finish. Your counts are safe on this device, and Dhakir will try again by itself.',
    recordsFailed:
      'Everything else is up to date. What the server did not accept stays on this device; “Sync now” sends it again.',
    upToDate: 'Everything on this device is saved to your account.',
  },
  otherAccount: {
    title: 'This is a different account',
    message:
      'The history on this device belongs to the account you used before. What should happen to it?',
    merge: 'Merge it into this account',
    erase: 'Erase it from this device',
    eraseTitle: 'Erase this device’s history?',
    eraseMessage:
      'The counts, counters, goals, favourites, reminder times and language on this device are replaced by this account’s. Your previous account keeps what was synced to it; anything else is lost for good.',
    eraseConfirm: 'Erase and sign in',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'This device stops syncing. Nothing is deleted: your history stays here, and what was synced stays in your account.',
    confirm: 'Sign out of this device',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your account and everything synced to it are deleted from the server for good, and all your devices are signed out. The history on each device stays there.',
    confirm: 'Delete my account',
    failure:
      'The deletion could not be confirmed. Check your connection and try again.',
    signInFailure: 'Sign in again first, then delete your account.',
  },
  deleteData: {
    action: 'Delete all my data',
    pending: 'The server’s copy has not been deleted yet',
    title: 'Delete all your data?',
    messages: {
      device:
        'Your history, counters, streak, favourites, reminders and settings are deleted from this device. The dhikr collection stays. This cannot be undone.',
      account:
        'Your history, counters, streak, favourites, reminders and settings are deleted from this device and the server, and your other devices lose their history when they next sync. The dhikr collection and your account stay. This cannot be undone.',
      signedOutAccount:
        'Your history, counters, streak, favourites, reminders and settings are deleted from this device now. The copies on the server and your other devices follow when you sign in here again. The dhikr collection stays. This cannot be undone.',
    },
    confirm: 'Delete everything',
    failure: 'Nothing was deleted. Please try again.',
  },
} as const;
