export const tables = {
  title: 'Your tables',
  intro:
    'Every table plays a little differently. Solve uses the one you choose here.',
  add: 'Add a table',
  editNamed: 'Edit {{name}}',
  standardDescription: 'Match table, no offsets',
  calibrated: 'Calibrated',
  notCalibrated: 'Not calibrated',
  copyName: 'My table',
  copyNote:
    'The standard table never changes. Your changes are saved as a new table.',
  saved: 'Saved to {{name}}',
  form: {
    newTitle: 'New table',
    editTitle: 'Edit table',
    name: 'Name',
    namePlaceholder: 'Club table 3',
    level: '{{name}} ({{level}}/5)',
    clothSpeed: {
      label: 'Cloth speed',
      hint: 'New, heated cloth is fast. Worn or damp cloth is slow.',
      levels: {
        lowest: 'Very slow',
        low: 'Slow',
        standard: 'Standard',
        high: 'Fast',
        highest: 'Very fast',
      },
    },
    cushionResponse: {
      label: 'Cushion response',
      hint: 'How much speed the ball keeps after a rail. If unsure, leave both at standard and calibrate.',
      levels: {
        lowest: 'Very soft',
        low: 'Soft',
        standard: 'Standard',
        high: 'Lively',
        highest: 'Very lively',
      },
    },
    delete: 'Delete table',
    deleteTitle: 'Delete this table?',
    deleteMessage:
      'Its calibration and offsets go with it. Positions saved on it will use the standard table.',
    deleted: 'Table deleted',
  },
  offsets: {
    title: 'Aim offsets',
    description: {
      diamonds: 'In diamonds, added to each system’s aim.',
      tens: 'In system numbers (10 to a diamond), added to each system’s aim.',
    },
    setByHand: 'Set by hand',
    labels: {
      diamonds: 'Offset in diamonds',
      tens: 'Offset (10 to a diamond)',
      degrees: 'Offset in degrees of cut',
    },
    example: 'An aim of {{before}} becomes {{after}}.',
    ballFirstHint:
      'A larger number is a thinner hit. Solve already allows for the table’s own part.',
    adjust: 'Adjust',
    tablePart: 'From the table’s settings and calibration',
    manualPart: 'Your own offset',
    reset: 'Remove my offset',
  },
  calibration: {
    title: 'Calibration',
    invitation:
      'Play three Corner-5 shots and mark where they arrive. Railsight then adjusts every system to this table.',
    start: 'Calibrate',
    restart: 'Calibrate again',
    clear: 'Clear calibration',
    clearTitle: 'Clear this calibration?',
    clearMessage:
      'The three marked arrivals are removed. Your own offsets stay.',
    shotTitle: 'Shot {{number}} of {{total}}',
    line: 'Start {{start}}, aim {{aim}}',
    instruction:
      'Put the cue ball on this line and play the stroke below a few times. Tap where it usually touches the third rail.',
    diagram:
      'The cue ball goes from start {{start}} through {{aim}} on the opposite long rail, to the short rail, and should arrive at {{arrival}}.',
    arrival: 'Your arrival',
    arrivals: 'Your arrivals',
    differences: {
      none: '{{arrival}} (as expected)',
      long: '{{arrival}} ({{difference}} long)',
      short: '{{arrival}} ({{difference}} short)',
    },
    previous: 'Previous shot',
    next: 'Next shot',
    finish: 'See the result',
    inconsistent: {
      title: 'The shots disagree',
      message:
        'No table explains all three arrivals. Shot {{number}} stands out, most likely from a different spin. Your marks are kept.',
      action: 'Play shot {{number}} again',
    },
    verdicts: {
      none: 'This table plays true',
      long: 'This table plays long',
      short: 'This table plays short',
    },
    resultNote:
      'Solve applies these for you. You can change any of them by hand later.',
    save: 'Save calibration',
  },
};
