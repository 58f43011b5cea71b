export const camera = {
  title: 'Camera Align',
  allow: 'Allow camera',
  placeByHand: 'Place balls by hand',
  undetermined: {
    title: 'Copy the table from a photo',
    message:
      'Take one photo, tap the four corners and the three balls, and the position is ready to solve. The photo is never kept or sent.',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Railsight needs the camera to photograph the table. Turn it on in your phone’s settings, or place the balls by hand. The photo is never kept or sent.',
  },
  unavailable: {
    title: 'No camera is available',
    message:
      'This device has no back camera, or another app is using it. Close that app and try again, or place the balls by hand.',
  },
  framing: {
    title: 'Frame all four corners',
    message: 'Stand behind a short rail and hold the phone high.',
  },
  framingSaved: {
    title: 'Match the outline',
    message: 'It shows this table’s corners from your last photo.',
  },
  captureFailed: {
    title: 'The photo did not work',
    message: 'Try again, or close this screen and place the balls by hand.',
  },
  capture: 'Take photo',
  retake: 'Retake photo',
  photo: 'Photo of the table',
  progress: 'Points marked',
  corner: {
    title: 'Tap corner {{number}} of 4',
    message:
      'Where the cushions’ inner edges meet, in any order. Hold and slide to be exact.',
  },
  ball: {
    white: 'Tap the white ball',
    yellow: 'Tap the yellow ball',
    red: 'Tap the red ball',
    message: 'Mark its centre. Drag any ring to adjust it.',
    savedCorners:
      'First drag last time’s corners into place, or undo to tap new ones.',
  },
  problems: {
    repeatedCorner: 'That corner is already marked',
    collinearCorner: 'That point is not a corner',
    ballOffTable: 'That ball is off the table',
    repeatedBall: 'Two balls are on one spot',
  },
  correctProblem:
    'Tap the right place for the “!” mark. Your other marks are kept.',
  review: {
    title: 'Check the grid',
    message:
      'Its lines should point at the diamonds. If not, drag a corner or rotate it.',
  },
  rotate: 'Rotate the grid',
  cueColors: {
    white: 'I play white',
    yellow: 'I play yellow',
  },
  apply: 'Use position',
};
