export const progress = {
  emptyTitle: 'Watch your game grow',
  emptyMessage:
    'Your average, your accuracy with each system and your typical misses appear here as you play.',
  average: {
    title: 'Average, last 10 games',
    period: 'Period',
    periods: {
      month: '1 mo',
      quarter: '3 mo',
      year: '1 yr',
      all: 'All',
    },
    goalLine: 'Goal {{target}}',
    description:
      'From {{first}} on {{firstDate}} to {{last}} on {{lastDate}}. Highest {{max}}, lowest {{min}}.',
    singlePoint: 'Log a game on another day to see your trend.',
    noGamesInPeriod:
      'No games in this period. Choose a longer one, or log a game.',
    games: 'Games',
    bestGame: 'Best game',
  },
  accuracy: {
    title: 'Accuracy by system',
    hint: 'Counts drills and logged attempts. A system shows its accuracy from {{min}} attempts.',
    tally: '{{madeCount}} of {{attemptCount}}',
    tooFew: 'Not enough attempts yet',
  },
  patterns: {
    title: 'Needs attention',
    types: {
      short: '{{system}}: short',
      long: '{{system}}: long',
      thin: '{{system}}: too thin',
      thick: '{{system}}: too thick',
      kiss: '{{system}}: kisses',
    },
    share: '{{typeCount}} of {{missCount}} misses',
    drill: 'Drill it',
    drillLabel: 'Drill it: {{drill}}',
    empty:
      'No recurring miss so far. One shows here when it makes up {{share}} of a system’s misses, from {{min}} misses on.',
  },
  practice: {
    title: 'Does practice pay off?',
    linked: 'With linked drills',
    unlinked: 'Without',
    hint: 'Link drills when you log a game, and compare your average with and without them.',
  },
  goals: {
    title: 'Goals',
    add: 'Add a goal',
    empty: 'Set a target and a date. Your practice plan follows it.',
    accuracyTitle: '{{system}} accuracy {{target}}',
    statuses: {
      active: 'Active',
      met: 'Met',
      expired: 'Expired',
    },
    details: {
      active: 'Now {{value}} · due {{date}}',
      met: 'Reached {{value}} on {{date}}',
      expired: 'Ended at {{value}} on {{date}}',
    },
    showMore: 'Show earlier goals',
  },
  goalForm: {
    editTitle: 'Edit goal',
    metric: 'What do you want to raise?',
    metrics: {
      average: 'Average',
      systemAccuracy: 'Accuracy',
    },
    system: 'System',
    targets: {
      average: 'Target average',
      systemAccuracy: 'Target accuracy (%)',
    },
    currentValue: 'You are at {{value}} now.',
    example: 'For example {{value}}.',
    alreadyReached: 'You are already at {{value}}. Aim higher.',
    deadline: 'Deadline',
    deadlineHint: 'Reach the target by this day and the goal stays met.',
    pastDeadline: 'Choose today or a later day.',
    saved: 'Goal saved',
    delete: 'Delete goal',
    deleteTitle: 'Delete this goal?',
    deleteMessage: 'Your games and attempts stay.',
    deleted: 'Goal deleted',
  },
};
