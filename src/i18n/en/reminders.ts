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
  practice: {
    row: 'Routine and dhikr reminders',
    title: 'Reminders',
    reminder: 'Reminder',
    add: 'Add a reminder',
    edit: 'Change the reminder: {{title}}, {{rule}}',
    switch: 'Reminder: {{title}}, {{rule}}',
    delete: 'Delete this reminder',
    hint: 'Each one opens its routine or dhikr, and stays silent once you have done it. The switches apply to this device only.',
    limitReached:
      'You can have up to {{maxCount}} reminders. Delete one to add another.',
    empty: {
      title: 'Each at its own time',
      message:
        'Be reminded of a routine, a dhikr or a long-term goal, at a time you choose or after a prayer.',
    },
    offer: {
      title: 'A reminder for next time?',
      message: 'It stays silent whenever you have already done this.',
    },
    chooseDhikr: 'Choose a dhikr',
    groups: {routine: 'Routines', goal: 'Long-term goals'},
    timingKinds: {prayer: 'After a prayer', clock: 'At a time'},
    offset: 'Minutes after',
    dayRequired: 'Choose at least one day.',
    afterPrayer_one: 'About {{count}} minute after {{prayer}}',
    afterPrayer_other: 'About {{count}} minutes after {{prayer}}',
    tomorrow: 'Tomorrow',
    nextTime: {
      prayer: '{{day}} at about {{time}}',
      clock: '{{day}} at {{time}}',
    },
    noNextTime: 'Nothing is left to remind you of on these days.',
    off: 'This reminder is off on this device.',
    goalEnded: 'Silent, since this goal has ended',
  },
  channelName: 'Reminders',
  notices: {
    daily: {
      title: 'A moment for dhikr',
      body_one: 'Just {{count}} left to reach today’s goal',
      body_other: '{{count}} left to reach today’s goal',
    },
    practice: {
      afterPrayer: 'A few moments of dhikr, once you have prayed.',
      routine: 'It is ready whenever you are.',
      dhikr: 'A moment for this dhikr.',
      goal: 'A little today brings your long-term goal closer.',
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
