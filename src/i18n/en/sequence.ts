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
  showSteps: 'Shows the list of steps',
  credit: 'I said it',
  creditHint: 'Counts what is left of this step',
  partial: 'The rest was skipped',
  optional: 'Optional',
  startOver: 'Start over',
  restart: {
    title: 'Start over?',
    formTitle: 'Change the form?',
    message:
      'You will begin again at the first step. What you have counted stays in your daily total and history.',
    changeForm: 'Change the form',
  },
  tesbihatOffer: {
    message:
      'Follow the order recited in mosques, with the salawat and Ayat al-Kursi.',
    accept: 'Use this order',
  },
  summary: {
    completed: {
      title: 'Completed',
      message: 'May Allah accept it',
    },
    skipped: {
      title: 'Mostly skipped',
      message: 'It stays open for today, and what you counted is kept.',
    },
  },
} as const;
