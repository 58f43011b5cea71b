export const systems = {
  formulas: {
    ballFirst: 'thickness = 1 − sin(cut angle)',
    corner5: 'aim = start − arrival',
    plus: 'aim = arrival − start',
    reverse: 'aim = (start + second rail − {{constant}}) × 2/3',
    crossTable: 'aim = start − (start − arrival) ÷ 3',
    endRail: 'aim = start × arrival{{divisor}}',
    ticky: 'aim = half ball on the first ball’s mirror image behind one rail',
    umbrella:
      'aim = half ball on the first ball’s mirror image behind two rails',
  },
  arithmetic: {
    corner5: 'start\u00a0{{start}} − arrival\u00a0{{arrival}}',
    plus: 'arrival\u00a0{{arrival}} − start\u00a0{{start}}',
    reverse:
      '(start\u00a0{{start}} + second rail\u00a0{{arrival}} − {{constant}}) × 2/3',
    crossTable:
      'start\u00a0{{start}} − ({{start}} − arrival\u00a0{{arrival}}) ÷ 3',
    endRail: 'start\u00a0{{start}} × arrival\u00a0{{arrival}}{{divisor}}',
  },
  withOffset: '{{equation}}, table offset {{offset}}',
  range: 'Range',
  ranges: {
    ballFirst:
      'Thickness {{thickness}}. The 30° rule holds from 1/4 to 3/4 ball.',
    railFirst: 'Start\u00a0{{start}}, arrival\u00a0{{arrival}}, aim {{aim}}.',
    ticky:
      'First ball {{gap}} ball widths off the cushion, approach angle {{angle}}.',
    umbrella:
      'Approach angle {{angle}}, first rail at least {{distance}} diamond from the corner.',
  },
  evidence: {
    published: 'The formula is published in these sources.',
    community:
      'The formula comes from one hobby project. Railsight checked it in its simulator.',
    derived:
      'Railsight derived this formula. The source only describes the shot.',
  },
  linkFailed: 'The link could not be opened.',
  source: 'Source',
  families: {
    threeRailBank: 'Three-rail bank',
    twoRailBank: 'Two-rail bank',
    ticky: 'Ticky',
    oneRailBank: 'One-rail bank',
    doubleRail: 'Double the rail',
    bounding: 'Same rail twice',
    reverse: 'Reverse',
    crossTable: 'Cross-Table',
    doubleCushion: 'Double cushion',
    twiceAround: 'Twice around',
    thinOutsideAngle: 'Thin outside angle',
    insideAngle: 'Inside angle',
    longInsideAngle: 'Long inside angle',
    sideAngle: 'Side angle',
    outsideAngle: 'Outside angle',
  },
};
