export const reminders = {
  daily: 'Daily reminders',
  inactivity: 'After days away',
  inactivityCaption: 'At 3, 7, 14 and 30 days',
  permissionDenied:
    'Notifications are turned off for Dhakir, so reminders cannot reach you. Counting works as usual.',
  openSystemSettings: 'Open system settings',
  times: {
    row: 'Times',
    none: 'None',
    separator: ', ',
    title: 'Reminder times',
    hint: 'Reminders pause for the day once you reach your goal.',
    empty: 'Add a time to be reminded while your goal is still open.',
    remindersOff: 'Daily reminders are off, so these times stay silent.',
    add: 'Add a time',
    edit: 'Change the time',
    editTime: 'Change {{time}}',
    switch: 'Reminder at {{time}}',
    picker: 'Time',
    remove: 'Remove this time',
    duplicate: 'You already have a reminder at this time. Choose another.',
    limitReached: 'You can have up to {{maxCount}} times.',
  },
  turnOn: 'Turn on reminders',
  offer: {
    title: 'Would you like a reminder?',
    message:
      'A gentle note when your goal is still open, or after a few days away. Choose the times in Settings.',
  },
  channelName: 'Reminders',
  notices: {
    daily: {
      title: 'A moment for dhikr',
      body_one: 'Just {{count}} left to reach today’s goal',
      body_other: '{{count}} left to reach today’s goal',
    },
    inactivity3: {
      title: 'A quiet moment',
      body: 'A few words of remembrance are a good way back in.',
    },
    inactivity7: {
      title: 'Whenever you are ready',
      body: 'Your counter is just as you left it.',
    },
    inactivity14: {
      title: 'A small beginning',
      body: 'One Subhanallah is enough to begin again.',
    },
    inactivity30: {
      title: 'You are always welcome',
      body: 'Reminders will pause now, until you count again.',
    },
  },
  activityTarget: '/ {{target}}',
} as const;
