export const counter = {
  freeDhikr: 'Free dhikr',
  unknownDhikr: 'Other dhikr',
  count: 'Count',
  tapHint: 'Tap anywhere to count',
  round: 'Round {{value}}',
  undo: 'Undo',
  undoneOnDay: 'Tap removed from another day: {{day}}',
  scrollDown: 'Scroll the text down',
  scrollToStart: 'Back to the start of the text',
  target: 'Target',
  haptics: 'Haptics',
  reset: 'Reset',
  counters: 'Counters',
  menu: 'More options',
  finish: 'Finish',
  finishCaption: 'Closes this count and keeps it in your history.',
  finishConfirmation: {
    title: 'Finish this counter?',
    message:
      '“{{label}}” will be removed from your counters. Your history keeps what you counted.',
    confirm: 'Finish and remove',
  },
  rename: {
    title: 'Rename',
    hint: 'It keeps its count and its history.',
  },
  targetSheet: {
    title: 'Target',
    label: 'Taps in a round',
    hint: 'Leave it empty to count without a target.',
  },
  resetDialog: {
    title: 'Reset the counter?',
    message:
      'The counter goes from {{value}} to 0. Today’s total stays at {{total}}, and your history keeps every tap.',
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
