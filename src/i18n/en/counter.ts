export const counter = {
  freeDhikr: 'Free dhikr',
  unknownDhikr: 'Other dhikr',
  count: 'Count',
  tapHint: 'Tap anywhere to count',
  round: 'Round {{value}}',
  undo: 'Undo',
  target: 'Target',
  haptics: 'Haptics',
  reset: 'Reset',
  counters: 'Counters',
  menu: 'More options',
  finish: 'Finish',
  finishCaption: 'Closes this count and keeps it in your history.',
  targetSheet: {
    title: 'Target',
    label: 'Taps in a round',
    hint: 'Leave it empty to count without a target.',
  },
  resetDialog: {
    title: 'Reset the counter?',
    message:
      'The counter starts again from 0. Your daily total and history keep the {{value}} you have counted.',
  },
  named: {
    title: 'My counters',
    add: 'New counter',
    label: 'Name',
    placeholder: 'e.g. Salawat',
    hint: 'Each name keeps its own count.',
    start: 'Start counting',
  },
  eyesClosed: {
    title: 'Eyes closed',
    caption: 'A black screen. You feel or hear each tap.',
    exitHint: 'Hold here to leave',
    exit: 'Leave eyes-closed mode',
  },
} as const;
