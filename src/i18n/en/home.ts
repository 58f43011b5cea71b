export const home = {
  title: 'Railsight',
  startStreak:
    'Answer the Daily Position to start a streak. Right or wrong, it counts.',
  findShot: 'Find the shot',
  seeResult: 'See the solution',
  resumeDrill: 'Pick up where you stopped',
  nextInPlan: 'Next in your plan',
  learnSystem: 'Learn how it works',
  accuracy: 'Your accuracy {{accuracy}}',
  welcome: {
    title: 'At the table now?',
    message: 'Place the three balls and Railsight shows where to aim, and why.',
    action: 'Solve a position',
  },
};
