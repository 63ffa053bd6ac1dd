export const settings = {
  groups: {
    goal: 'Goal and reminders',
    day: 'Your day',
    preferences: 'Preferences',
    data: 'Your data',
  },
  dailyGoal: 'Daily goal',
  goalLabel: 'Dhikr each day',
  goalHint: 'Applies from today. Past days keep the goal they had.',
  dayStart: {
    title: 'My day starts at',
    midnight: 'Midnight',
    hint: 'Dhikr before this hour counts toward the previous day. Counts that you have already made keep their date.',
  },
  hijri: {
    title: 'Hijri date',
    hint: 'Dhakir follows the Umm al-Qura calendar. Adjust it if your local calendar differs.',
    adjustments: {
      '-2': '2 days back',
      '-1': '1 day back',
      '0': 'Umm al-Qura',
      '1': '1 day ahead',
      '2': '2 days ahead',
    },
  },
  location: {
    title: 'Use my location',
    update: 'Update my location',
    statuses: {
      off: 'Prayer times are estimated from your time zone.',
      on: 'Your approximate location stays on this device.',
      timeZoneChanged:
        'Your time zone has changed, so Dhakir estimates from it until you update your location.',
      locating: 'Finding your location…',
      denied:
        'Dhakir is not allowed to use your location. You can allow it in the system settings.',
      unavailable:
        'Your location could not be found. Check that location services are on, then try again.',
    },
  },
  language: 'Language',
  appearance: 'Appearance',
  appearances: {system: 'System', light: 'Light', dark: 'Dark'},
  arabicTextSize: 'Arabic text size',
  arabicTextSizes: {
    small: 'Small',
    medium: 'Medium',
    large: 'Large',
    extraLarge: 'Extra large',
  },
  haptics: 'Haptics',
  sound: 'Sound',
  soundCaption: 'A soft click for each tap. Muted in silent mode.',
  backup: 'Backup',
  about: 'About Dhakir',
} as const;
