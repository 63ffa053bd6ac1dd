export const settings = {
  groups: {
    goal: 'Goal and reminders',
    preferences: 'Preferences',
    data: 'Your data',
  },
  dailyGoal: 'Daily goal',
  goalLabel: 'Dhikr each day',
  goalHint: 'Applies from today. Past days keep the goal they had.',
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
  backup: 'Backup',
  about: 'About Dhakir',
} as const;
