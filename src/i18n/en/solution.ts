export const solution = {
  solvingTitle: 'Solving',
  solving: 'Trying all eight systems…',
  refining: 'Found a route. Looking for a surer one…',
  openLesson: 'Learn this system',
  aimCaption: 'Aim through the first-rail diamond',
  fineAim: 'Fine aim {{aim}}',
  mirrorAim: 'half ball on the mirror image',
  cutAngle: '{{angle}} cut',
  chance: 'Make chance',
  margin: 'margin {{margin}}',
  otherRoutes: 'Other routes',
  pathTitle: 'The path in words',
  statuses: {
    kiss: 'Kiss',
    noPoint: 'No point',
    outOfRange: 'Outside range',
  },
  kiss: {
    shownBeforeRail: 'Kiss before the first rail',
    shownAfterRail: 'Kiss after rail {{railNumber}}',
    naturalBeforeRail: 'The natural shot kisses before the first rail',
    naturalAfterRail: 'The natural shot kisses after rail {{railNumber}}',
    alternative: '{{name}} is clean, {{chance}}',
    noAlternative: 'No clean route was found.',
    showKiss: 'Show kiss',
    showClean: 'Show clean',
    clean: 'No kiss',
  },
  noPoint: {
    title: 'This system makes no point here',
    noRouteTitle: 'No scoring route found',
    constrained:
      'The spin, speed or thickness that you fixed limits the search.',
    otherSystem: 'Another system has a route that scores.',
    noRoute: 'Check where the balls are, or play a safety.',
    frozen:
      'The cue ball is frozen to the first ball, so you may not play into it. Play a rail or the other ball first, or have the balls spotted.',
    outOfRange: 'Where it works: {{range}}',
    showBest: 'Show the best',
    clearConstraints: 'Solve freely',
  },
  swap: {
    title: 'Try the {{color}} first',
    message: 'Its make chance is {{chance}}.',
    action: 'Swap',
  },
  explanation: {
    leftHit: 'Hit {{thickness}} of the {{color}} on its left.',
    rightHit: 'Hit {{thickness}} of the {{color}} on its right.',
    route: 'The cue ball turns {{angle}} and runs {{rails}} to the {{color}}.',
    namedRoute:
      '{{name}}: the cue ball turns {{angle}} and runs {{rails}} to the {{color}}.',
    secondKiss:
      'The {{first}} runs into the {{second}} before the cue ball gets there.',
    cueKiss: 'The {{first}} meets the cue ball a second time before the point.',
    miss: 'Played as shown, it is not a point.',
    longRail: 'long',
    shortRail: 'short',
    track:
      'Your line starts at {{start}} and the balls lie on the track from {{arrival}}, so the system says {{aim}}.',
    ticky:
      'A half-ball line to the {{color}}’s image behind the rail crosses {{aim}} at {{angle}}, and sends the cue ball back into the same rail.',
    umbrella:
      'A half-ball line to the {{color}}’s image behind the corner crosses {{aim}} at {{angle}}, so two rails count before the first ball.',
    fineAim:
      'That reaches the balls; {{fineAim}}, as drawn, hits both most often.',
  },
  assumptions: {
    title: 'Assumptions & source',
    formula: 'Formula',
    deflection:
      'A stunned cue ball leaves along the tangent line. A rolling one turns about 30° from its line.',
    calibration: 'Table and offsets',
    offsets: '{{table}}: calibration {{calibrated}}, set by hand {{manual}}.',
    manualOffset:
      'Your own offset moves the aim after the simulation. The path and make chance are those without it.',
    simulation: 'Simulation',
    physics:
      'A 2.84 × 1.42 m table, 61.5 mm balls and a level cue. Squirt and swerve are left out, so allow for your cue’s deflection. One tip is 0.15 of the ball’s radius. The lag gives the short rails that this speed reaches, played up and down the table.',
    chance:
      'Make chance is an estimate for an accurate player: the share of strokes that score without a kiss when direction varies by 0.2°, speed by 6% and the tip by about 1 mm.',
  },
  save: {
    title: 'Save position',
    noteHint: 'Optional. You will find the position in History.',
    saved: 'Position saved to History.',
  },
  log: {
    title: 'Log attempt',
    madeLogged: 'Point logged.',
    missLogged: 'Miss logged.',
  },
  compare: {
    title: 'Compare',
    aim: 'Aim',
    arrival: 'Arrival',
    margin: 'Margin',
    chance: 'Make',
    use: 'Use {{name}}',
    legend:
      'The ball-first aim is a thickness. Arrival is where the drawn path arrives. Margin is how far the aim may be off and still score.',
  },
  whatIf: {
    open: 'What if I play it differently?',
    title: 'What if',
    reset: 'Undo my changes',
    leave: 'Back to the recommended shot',
  },
};
