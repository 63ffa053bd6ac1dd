export const sync = {
  title: 'Sync',
  switchTitle: 'Sync this device',
  lastSynced: 'Last synced',
  syncNow: 'Sync now',
  account: 'Account',
  signIn: 'Sign in with Apple',
  signInFailure: 'You could not be signed in.',
  causes: {
    network: 'Check your connection and try again.',
    server: 'Dhakir’s server has a problem. Try again later.',
    throttled: 'The server asked Dhakir to wait. Try again in a few minutes.',
    upgradeRequired: 'Update Dhakir, then try again.',
    unknown: 'Please try again.',
  },
  privacy:
    'Sync stores your counts, counter names, your own dhikrs and routines with their texts, daily and long-term goals, favourites, reminders and language on Dhakir’s server. It never asks for your name or email address.',
  introduction: {
    title: 'One history on all your devices',
    message:
      'Sign in to keep your counts, goal and streak the same everywhere. Dhakir works fully without an account.',
  },
  titles: {
    accountDeleted: 'This account was deleted',
    upgradeRequired: 'Update Dhakir to keep syncing',
    throttled: 'The server asked Dhakir to wait',
    quotaExceeded: 'Your account is full',
    changesWaiting: 'Changes waiting',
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
    accountDeleted:
      'The server no longer has it, so this device may hold the only copy of your history. Export a backup, or sign in to sync with a new account.',
    upgradeRequired:
      'Another of your devices uses a newer version. Your changes are saved on this device, and will be sent after you update.',
    throttled:
      'Your counts are safe on this device. Sync resumes by itself at about {{time}}.',
    quotaExceeded:
      'The server has no room for new changes, so they stay on this device. Changes from your other devices still arrive. Export a backup to keep a second copy.',
    changesWaiting:
      'Your latest changes are saved on this device, and will be sent shortly.',
    networkFailure:
      'The server could not be reached. Check your connection. Your counts are safe on this device, and Dhakir will try again by itself.',
    serverFailure:
      'Dhakir’s server has a problem. Your counts are safe on this device, and Dhakir will try again by itself.',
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
      'The counts, counters, goals, favourites, reminders and language on this device are replaced by this account’s. Unless it has been deleted, your previous account keeps what was synced to it; anything else is lost for good.',
    eraseConfirm: 'Erase and sign in',
  },
  deletedAccount: {
    title: 'The earlier account was deleted',
    message:
      'The history on this device belonged to that account, and may be the only copy. What should happen to it?',
    eraseMessage:
      'The deleted account has no copy on the server. Unless you have a backup or another device, this history is lost for good.',
  },
  waitingDeletion: {
    title: 'A deletion is waiting',
    message:
      '“Delete all my data” was chosen for this account on this device ({{time}}), and has not reached the server. Signing in deletes what the account held until then from the server and your other devices.',
    confirm: 'Delete the data and sign in',
  },
  goalChoice: {
    title: 'Which daily goal do you want?',
    message:
      'This device and your account had different goals. Your choice applies from today on all your devices. Until then, the account’s goal applies.',
    device: 'This device’s goal: {{goal}}',
    incoming: 'The account’s goal: {{goal}}',
  },
  prompts: {
    signInNeeded: 'Sync has stopped until you sign in again.',
    accountDeleted: 'This device may hold the only copy of your history.',
    upgradeRequired: 'Your changes wait on this device.',
    quotaExceeded: 'New changes stay on this device.',
    goalConflict: 'This device and your account had different goals.',
  },
  corruption: {
    title: 'Your records are damaged',
    message:
      'Nothing has been deleted, but Dhakir cannot use the file that holds them. Set it aside to start afresh, then restore your history from a backup or from sync. The damaged file stays on this device until you delete all your data or remove Dhakir.',
    setAside: 'Set aside and start afresh',
    failure:
      'The file could not be set aside. Restart your device, then try again.',
  },
  restore: {
    title: 'Bring your history back',
    message:
      'The damaged file has been set aside, and Dhakir is empty. You can also restore later, in Settings.',
    sync: 'Restore from sync',
    backup: 'Restore from a backup',
    skip: 'Continue without restoring',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'This device stops syncing. Nothing is deleted: your history stays here, and what was synced stays in your account.',
    deletedAccountMessage:
      'Your history stays on this device, which may hold the only copy.',
    confirm: 'Sign out of this device',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your account and everything synced to it are deleted from the server for good, and all your devices are signed out. The history on each device stays there.',
    confirm: 'Delete my account',
    failure: 'The deletion could not be confirmed.',
    alreadyDeleted:
      'This account had already been deleted. If you have signed in on another device since, a new account still holds your history. Sign in here to delete that one too.',
    signInFailure: 'Sign in again first, then delete your account.',
  },
  deleteData: {
    action: 'Delete all my data',
    pending: 'The server’s copy has not been deleted yet',
    title: 'Delete all your data?',
    messages: {
      device:
        'Your history, goals, own dhikrs and routines, favourites, reminders and settings are deleted from this device. The built-in collection stays. This cannot be undone.',
      account:
        'Your history, goals, own dhikrs and routines, favourites, reminders and settings are deleted from this device and the server, and your other devices lose their history when they next sync. The built-in collection and your account stay. This cannot be undone.',
      signedOutAccount:
        'Your history, goals, own dhikrs and routines, favourites, reminders and settings are deleted from this device now. The copies on the server and your other devices follow when you sign in here again. The built-in collection stays. This cannot be undone.',
    },
    confirm: 'Delete everything',
    failure: 'Nothing was deleted. Please try again.',
  },
} as const;
