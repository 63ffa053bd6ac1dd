export const beads = {
  title: 'Add from beads',
  add: {
    mode: 'Add a count',
    hint: 'It is added to this counter and to today.',
    submit: 'Add',
  },
  remove: {
    mode: 'Correct a mistake',
    hint: 'Take off up to {{value}}, today’s count on this counter.',
    submit: 'Take off',
  },
} as const;
