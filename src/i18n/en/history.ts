export const history = {
  empty: {
    title: 'No remembrance recorded yet',
    message: 'Your days, streaks and totals will gather here as you count.',
    action: 'Start counting',
    addEntry: 'Add a count from beads',
  },
  spoken: {
    day: '{{date}}, {{status}}',
    today: 'Today, {{date}}, {{status}}',
    empty: 'nothing recorded',
    underGoal: '{{value}} of {{goal}}',
    goalMet: '{{value}} of {{goal}}, goal reached',
  },
  calendar: {previousMonth: 'Previous month', nextMonth: 'Next month'},
  insights: {
    currentStreak: 'Current streak',
    bestStreak: 'Best streak',
    monthGoalDays: 'Goal days this month',
    average_one: '{{count}}-day average',
    average_other: '{{count}}-day average',
    mostUsed: 'Most used',
  },
  chart: {
    summary: 'Chart: {{title}}. Total: {{total}}. Highest day: {{highest}}.',
    title: 'Last 30 days',
    goal: 'Goal',
    highest: 'Highest {{value}}',
    description:
      'Chart of the last 30 days. Total: {{total}}. Highest day: {{highest}}. Days with the goal reached: {{goalDays}}.',
  },
  days: {
    title: 'Days',
    afterPrayerRunCount_one: '{{count}} after prayer',
    afterPrayerRunCount_other: '{{count}} after prayer',
    otherRunCount_one: '{{count}} routine',
    otherRunCount_other: '{{count}} routines',
    counterCount_one: '{{count}} dhikr',
    counterCount_other: '{{count}} dhikrs',
    totalOfGoal: '{{value}} / {{goal}}',
  },
  day: {
    emptyTitle: 'Nothing recorded on this day',
    emptyMessage: 'If you counted on beads or on your fingers, you can add it.',
    counters: 'Dhikr',
    runs: 'After prayer and routines',
    addedByHand: 'Added by hand',
    statuses: {
      completed: 'Completed',
      inProgress: 'In progress',
      abandoned: 'Not finished',
    },
    showAllSteps: 'Show all steps',
    showFewerSteps: 'Show fewer steps',
  },
  deletion: {
    label: 'Delete {{title}}, {{value}}',
    title: 'Delete this entry?',
    message:
      'This removes {{value}} of “{{title}}” from {{date}}. It cannot be undone.',
    openMessage:
      'This removes {{value}} of “{{title}}” from {{date}}. Its open count also drops by {{value}}. It cannot be undone.',
    confirm: 'Delete {{value}}',
  },
  entry: {
    title: 'Add a count',
    day: 'Day',
    otherDay: 'Other day',
    chooseDay: 'Choose a day',
    chooseCounter: 'Choose a dhikr',
    noResults:
      'Nothing in the collection matches. Try another word, or give it a new name.',
    noDhikrs: 'Nothing matches. Try another word.',
    newLabel: 'New name',
    count: 'How many',
    save: 'Add',
  },
} as const;
