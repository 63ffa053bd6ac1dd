export const backup = {
  export: {
    title: 'Keep a copy',
    description:
      'Save your history, goals, own dhikrs, routines and settings in one file. No account is needed.',
    start: 'Export a backup',
    running: 'Preparing your backup…',
    succeeded: 'Your backup is saved.',
    succeededPartly:
      'Your backup is saved without the damaged records on this device, which no import could read. Records left out: {{recordCount}}.',
  },
  import: {
    title: 'Restore from a file',
    description:
      'A backup joins what is already on this device, and nothing is counted twice. You see the changes first.',
    start: 'Choose a backup file',
    running: 'Checking the file…',
    succeeded:
      'Your backup is imported. You can turn on reminders in Settings.',
  },
  privacyNote:
    'The file is not encrypted. Keep it somewhere private, away from this device.',
  preview: {
    title: 'Import this backup?',
    exportedOn: 'Saved on {{date}}',
    confirm: 'Import',
    running: 'Importing…',
    nothingNewTitle: 'Nothing new',
    nothingNew:
      'This device already has everything in this backup, or a later version of it.',
  },
  changes: {
    title: 'What will change',
    added: 'Dhikr added',
    removed: 'Dhikr removed',
    removedCaption: 'Undone or deleted before this backup was saved',
    days: 'Days',
    addedFavourites: 'Favourites added',
    removedFavourites: 'Favourites removed',
    settings: 'Settings',
    otherRecords: 'Other records',
    disabledReminderTimes: 'Reminder times that are off',
    optionalSteps: 'Optional steps',
    todayList: 'Today list',
    afterPrayerForm: 'After-prayer form',
    goalCaption: 'From today, in place of {{goal}}',
    goalDays: 'Days whose goal changes',
    goalDaysCaption: 'A day that reached its goal still does',
    addedTimes: 'Reminder times added',
    removedTimes: 'Reminder times removed',
    disabledTimes: 'Reminder times kept off',
  },
  goalChoice: {
    title: 'Daily goal from today',
    device: 'This device’s goal',
    incoming: 'The backup’s goal',
  },
  deletedEntries: {
    title: 'Deleted since this backup',
    sheetTitle: 'Restore deleted entries?',
    restoreSwitch: 'Restore these entries',
    restore: 'Restore',
    nothingElse: 'This device already has everything else in this backup.',
  },
  omissions: {
    title: 'Left out',
    exportDate: 'The date of this backup',
    exportDateCaption: 'It is missing or could not be read',
    settings: 'Missing or unknown settings',
    tables: 'Unknown parts of the file',
  },
  recordTypes: {
    setting: 'settings',
    favourite: 'favourites',
    reminderTime: 'reminder times',
    counterTarget: 'counter targets',
    tombstone: 'deleted items',
    dayGoal: 'daily goals',
    customDhikr: 'own dhikrs',
    customRoutine: 'own routines',
    practiceReminder: 'reminders of routines and dhikrs',
    longTermGoal: 'long-term goals',
    counterSession: 'counters',
    sequenceRun: 'routines',
    tally: 'counts',
  },
  errors: {
    emptyFile:
      'This file is empty, so nothing was imported. Choose another copy, or export the backup again.',
    damagedFile:
      'This backup is incomplete or damaged, so nothing was imported. Choose another copy, or export it again.',
    foreignFile:
      'This file is not a Dhakir backup, so nothing was imported. Choose a file that Dhakir exported.',
    newerVersion:
      'This backup comes from a newer version of Dhakir, so nothing was imported. Update the app, then try again.',
    invalidField:
      'The “{{fieldPath}}” part of this backup is missing or invalid, so nothing was imported. Choose another copy, or export it again.',
    invalidRecord:
      'Entry {{rowNumber}} of the {{tableName}} in this backup has an invalid “{{columnName}}”, so nothing was imported. Choose another copy, or export it again.',
    fileTooLarge:
      'This file is larger than the limit of {{megabytes}} MB, so nothing was imported. Check that you chose a Dhakir backup.',
    unreadableFile:
      'This file could not be read, so nothing was imported. If it is in cloud storage, download it first, then try again.',
    invalidEncoding:
      'This file is not UTF-8 text, so nothing was imported. If it is a backup that was saved again in another encoding, such as Windows-1254, choose the original file.',
    exportTooLarge:
      'This backup would be larger than the {{megabytes}} MB that Dhakir can import, so it was not saved. Use sync to keep a copy.',
    unsavedTaps:
      'Your latest taps are not saved yet, so a backup would miss them. Check that your device has free space, then try again.',
    exportFailed:
      'The backup could not be saved. Check that there is free space, or choose another location.',
    previewFailed:
      'The file could not be compared with your records, so nothing was imported. Please try again.',
    importFailed:
      'The import did not finish, and your records are safe. Check that your device has free space, then try again: nothing is counted twice.',
  },
} as const;
