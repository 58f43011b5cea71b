export const shot = {
  standardTable: 'Standard table',
  play: 'Play the shot',
  stop: 'Stop playback',
  aim: 'Aim',
  throughDiamond: 'through the diamond',
  thickness: 'Thickness',
  hitSides: {
    left: 'left side',
    right: 'right side',
  },
  balls: {
    cue: 'Cue ball',
    first: 'First ball',
    second: 'Second ball',
  },
  colors: {
    white: 'white',
    yellow: 'yellow',
    red: 'red',
  },
  tip: {
    title: 'Tip',
    centre: 'Centre',
    left_one: '{{tips}} tip left',
    left_other: '{{tips}} tips left',
    right_one: '{{tips}} tip right',
    right_other: '{{tips}} tips right',
    above_one: '{{tips}} tip high',
    above_other: '{{tips}} tips high',
    below_one: '{{tips}} tip low',
    below_other: '{{tips}} tips low',
    move: {
      left: 'Move the tip left',
      up: 'Move the tip up',
      down: 'Move the tip down',
      right: 'Move the tip right',
    },
    hour: 'at {{hour}} o’clock',
    halfHour: 'at {{hour}}:30',
  },
  speed: {
    title: 'Speed',
    level: '{{level}} of 5',
    lag: '{{rails}}-rail lag',
  },
  path: {
    point: '{{left}} from left, {{bottom}} from bottom',
    ball: '{{ball}}, {{color}}: {{left}} diamonds from the left, {{bottom}} from the bottom.',
    rails: {
      left: 'Rail {{number}}: left cushion, {{distance}} diamonds from the bottom.',
      right:
        'Rail {{number}}: right cushion, {{distance}} diamonds from the bottom.',
      top: 'Rail {{number}}: top cushion, {{distance}} diamonds from the left.',
      bottom:
        'Rail {{number}}: bottom cushion, {{distance}} diamonds from the left.',
    },
    contact: 'The cue ball hits the {{color}}.',
    outcomes: {
      point: 'It is a point.',
      kiss: 'The shot has a kiss.',
      miss: 'It is not a point.',
    },
  },
};
