export const daily = {
  title: 'Daily Position',
  question: 'How would you play it?',
  instructions:
    'You play the white. Choose a system, then aim. You get one answer a day, and more than one system may score.',
  changeSystem: 'Change',
  direction: 'Direction of the shot',
  corners: {
    topLeft: 'Top left',
    topRight: 'Top right',
    bottomLeft: 'Bottom left',
    bottomRight: 'Bottom right',
  },
  railHelp:
    'Touch or drag on the table to aim. The stroke is fixed. An aim within ±{{tolerance}} counts as correct.',
  ballHelp:
    'Hit the yellow first. Touch beside it to choose the side and thickness. The stroke is fixed. A cut within ±{{tolerance}}° counts as correct.',
  showHint: 'Show a hint',
  hint: 'This system scores here: {{system}}',
  submit: 'Submit answer',
  correct: 'Correct',
  closeEnough: 'Close enough',
  incorrect: 'Not this time',
  verdicts: {
    point: 'Your shot scores.',
    close:
      'Your shot does not quite score, but it counts as correct: you were {{difference}} off.',
    wrongAim: 'Right system, but your aim was {{difference}} off.',
    wrongRoute:
      'Right system, but it scores the other way. Compare the two shots.',
    wrongSystem: '{{system}} does not fit this position.',
  },
  yourShot: 'Your shot: {{system}}',
  solution: 'Solution: {{system}}',
  scoringSystems: 'Systems that score here',
  countdown: {
    hours: 'New puzzle in {{hours}} h {{minutes}} min',
    minutes: 'New puzzle in {{minutes}} min',
    date: 'New puzzle on {{date}}',
  },
  streak: {
    unit: 'day streak',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
    freezes_one: '{{count}} freeze',
    freezes_other: '{{count}} freezes',
    rules:
      'Longest streak: {{best}}. A freeze covers one missed day. You earn one every 7 days and can hold two.',
    days: {
      played: 'answered',
      frozen: 'covered by a freeze',
      open: 'not answered yet',
      empty: 'no answer',
    },
  },
  clock: {
    title: 'Check your phone’s date',
    message:
      'It is earlier than your last answer, on {{date}}. Your streak is safe, and the next position opens after that day.',
    action: 'My phone’s date is right',
    confirmTitle: 'Delete the later answers?',
    confirmMessage:
      'Every answer dated after {{date}} is deleted, and your streak is counted without them. This cannot be undone.',
  },
};
