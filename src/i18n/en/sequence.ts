export const sequence = {
  afterPrayer: {
    fajr: 'After Fajr',
    dhuhr: 'After Dhuhr',
    asr: 'After Asr',
    maghrib: 'After Maghrib',
    isha: 'After Isha',
    none: 'After prayer',
  },
  routines: {
    waking: 'On waking',
    morning: 'Morning adhkar',
    evening: 'Evening adhkar',
    sleep: 'Before sleep',
  },
  unknownRoutine: 'Routine',
  forms: {
    'post-prayer': 'Tasbih',
    'post-prayer-full': 'Full form',
    'post-prayer-tesbihat': 'Turkish tesbihat',
  },
  formCaptions: {
    'post-prayer': '33, 33 and 34',
    'post-prayer-full':
      'Istighfar, 33 of each, the tahlil and the supplications',
    'post-prayer-tesbihat': 'As recited together in Turkish mosques',
  },
  options: {
    title: 'After prayer',
    open: 'Change the prayer or the form',
    prayer: 'Prayer',
    form: 'Form',
  },
  step: 'Step {{step}}/{{total}}',
  next: 'Next: {{title}}',
  lastStep: 'Last step',
  skip: 'Skip',
  skipped: 'Skipped',
  summary: {
    title: 'Completed',
    message: 'May Allah accept it',
    skippedTitle: 'Every step was skipped',
    skippedMessage: 'You can begin again whenever you like',
  },
} as const;
