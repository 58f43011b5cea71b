export const lessons = {
  tryIt: 'Try it',
  sections: {
    formula: 'The formula',
    steps: 'How to count',
    stroke: 'The stroke',
    whenToUse: 'When to use it',
    mistakes: 'Common mistakes',
    drills: 'Practise it',
  },
  legend: {
    start: 'Start',
    aim: 'Aim',
    arrival: 'Arrival',
    secondRail: 'Second rail',
    image: 'Mirror image',
  },
  example: 'In this example',
  mirrorResult: 'The half-ball line crosses the diamonds at {{aim}}',
  fineAim:
    'The formula brings you to the balls. Here a fine aim of {{aim}} gives the best chance, and that is the path shown.',
  standardStroke: 'The numbers assume this stroke: {{tip}}, speed {{speed}}.',
  stepTitles: {
    route: 'Work backwards',
    cutAngle: 'Find the cut angle',
    thickness: 'Turn it into a thickness',
    arrival: 'Find the arrival',
    start: 'Find the start',
    secondRail: 'Find the second rail',
    aim: 'Find the aim',
    gap: 'Measure the gap',
    image: 'Picture the mirror image',
    angle: 'Check the angle',
  },
  ballFirst: {
    summary:
      'Hit the first ball at the thickness that sends the cue ball around the table.',
    whenToUse:
      'Look for it first whenever a ball is within easy reach: most points in a game are made this way. The nearer the ball, the easier the thickness is to hit.',
    stroke:
      'Hit above centre so that the cue ball is rolling when it arrives. Thickness sets the line to the first rail; side spin steers it from there.',
    steps: {
      route:
        'Start at the second ball. Trace a three-rail route back to the first ball, and note the line on which the cue ball must leave it.',
      cutAngle:
        'A sliding cue ball leaves at 90° to the first ball’s path. A rolling one bends forward and ends about 30° off its own line, for any hit from 1/4 to 3/4 ball.',
      thickness:
        'Learn three by heart: 49° is 1/4 ball, 30° is half ball and 14° is 3/4 ball. For half ball, aim the cue ball’s centre at the edge of the first ball.',
    },
    mistakes: {
      first: {
        title: 'Forgetting the first ball',
        remedy:
          'It moves too. Follow its path before you shoot, and change the thickness if it heads for a kiss.',
      },
      second: {
        title: 'Hitting too hard',
        remedy:
          'The cue ball slides further sideways before it bends, and meets the first rail elsewhere. Use just enough speed.',
      },
      third: {
        title: 'Choosing a very thin hit',
        remedy:
          'A small aiming error then changes the angle a lot. Near half ball, a rolling cue ball forgives the most.',
      },
    },
  },
  corner5: {
    summary:
      'The first system every player learns: three rails around the table with one subtraction.',
    whenToUse:
      'Both balls lie close together near the third rail or on the track that leaves it, and neither is easy to hit first. Its tracks also guide ball-first shots around the table.',
    stroke:
      'Keep the cue level and roll the ball with running spin: the side toward which it turns around the table.',
    steps: {
      arrival:
        'Where must the cue ball touch the third rail to reach the balls? Count from the far short rail. Remember one track: from {{two}} it runs into the corner.',
      start:
        'Extend your cue line back to the diamonds. The corner is {{five}}. Each diamond along the long rail takes off {{half}}; the first two along the short rail add {{one}} each.',
      aim: 'Subtract, and shoot through that number on the opposite long rail. If the line misses your cue ball, try a nearby start and subtract again.',
    },
    mistakes: {
      first: {
        title: 'Reading the start beside the ball',
        remedy:
          'The start is where the aiming line meets the diamonds behind the ball, so it moves when your aim does.',
      },
      second: {
        title: 'Aiming at the cushion',
        remedy:
          'Aim through the diamond on the wood. Aiming at the cushion in front of it sends the ball long.',
      },
      third: {
        title: 'Changing the spin',
        remedy:
          'Less spin arrives short and more spin arrives long. Keep one stroke and change only the number.',
      },
    },
  },
  plus: {
    summary:
      'Go into the short rail first, and come back down the table by the number you aimed at.',
    whenToUse:
      'The cue ball is near a long rail, and the balls lie behind it, near the same rail. It is the natural choice when the Corner-5 line is blocked.',
    stroke:
      'Use a little running spin and a smooth, medium stroke. To check your spin, start at {{three}} and aim at {{three}}: the ball should arrive at {{six}}.',
    steps: {
      arrival:
        'Pick the spot on your own long rail that leads to the balls. Count {{one}} per diamond from the short rail you are shooting at.',
      start:
        'Extend your cue line back to the same long rail, and read it with the same numbers.',
      aim: 'The difference is your aim. On the short rail, {{two}} is half a diamond from the far corner, and each further half diamond adds {{one}}.',
    },
    mistakes: {
      first: {
        title: 'Too much spin',
        remedy:
          'Here more spin arrives shorter, the opposite of Corner-5. One extra tip costs about half a diamond.',
      },
      second: {
        title: 'Counting whole diamonds on the short rail',
        remedy:
          'The aim numbers go by half diamonds: the middle of the short rail is {{five}}.',
      },
      third: {
        title: 'Aiming too near the corner',
        remedy:
          'Below {{two}} the numbers stop holding, and the ball can catch the long rail first. Choose another route.',
      },
    },
  },
  reverse: {
    summary:
      'Spin that holds the ball back on the first rail, then carries it out of the corner.',
    whenToUse:
      'The balls lie near the far short rail, and the natural routes are blocked or too wide. It is sensitive to cloth and spin, so try it once on a table that is new to you.',
    stroke:
      'Put the spin against the ball’s travel along the first rail. The same spin is running on the second and third rails, so follow through and let it work.',
    steps: {
      secondRail:
        'This system counts to the second rail. Pick a spot on your own long rail, within one diamond of the far corner. Count {{one}} per diamond from that corner.',
      start:
        'Extend your cue line back to the same long rail, and read it with the same numbers.',
      aim: 'Add the two, take off {{two}}, and keep two thirds. Shoot through that number on the opposite long rail.',
    },
    mistakes: {
      first: {
        title: 'Using running spin',
        remedy:
          'The side is the opposite of Corner-5. With the wrong one, the ball reaches the short rail second.',
      },
      second: {
        title: 'Too little spin',
        remedy:
          'The ball runs too deep into the corner and has nothing left to come out with.',
      },
      third: {
        title: 'Stretching the formula',
        remedy:
          'It fails when the second rail is far from the corner. Stay within one diamond.',
      },
    },
  },
  crossTable: {
    summary: 'Zigzag between the long rails in three equal steps.',
    whenToUse:
      'The balls are a few diamonds down the table, near the opposite long rail, and there is no room to go around. The lane between must be clear.',
    stroke:
      'Hit above centre with no side spin at all. A rolling ball keeps its steps equal.',
    steps: {
      arrival:
        'Pick the third contact on the opposite long rail, just before the balls. Count {{one}} per diamond from the short rail you are moving toward.',
      start:
        'Extend your cue line back to your own long rail. Both rails have the same numbers.',
      aim: 'Divide the distance from start to arrival by three: that is one step. Aim one step ahead of your start.',
    },
    mistakes: {
      first: {
        title: 'Accidental side spin',
        remedy:
          'One tip moves the arrival by a whole diamond or more. Check that the tip is on the centre line.',
      },
      second: {
        title: 'Meeting a ball too early',
        remedy:
          'The way into the third rail passes close to the balls. Trace all three crossings before you shoot.',
      },
      third: {
        title: 'Rounding the aim',
        remedy:
          'An error on the first rail is three times as large on the third. Aim at an exact spot.',
      },
    },
  },
  endRail: {
    summary:
      'The seven system: up the table and back with almost no spin, from one multiplication.',
    whenToUse:
      'The balls lie near the short rail behind you, where a Plus shot would meet the long rail too early.',
    stroke:
      'The ball travels the table twice, so hit above centre and follow through. A trace of reverse spin keeps the angle honest.',
    steps: {
      arrival:
        'Pick the spot on the short rail behind you. Its middle is 7, the corner on your side is 10, and the other corner is 4.',
      start:
        'Extend your cue line back to the diamonds. The corner is 5, and every two diamonds along the long rail take off 1.',
      aim: 'Put both into the formula. Count the result along the far short rail, {{one}} per diamond from the corner on your side.',
    },
    mistakes: {
      first: {
        title: 'Running spin out of habit',
        remedy:
          'One tip moves the arrival by more than half a diamond. Set the tip before you look at the rail.',
      },
      second: {
        title: 'Counting from the wrong corner',
        remedy: 'The aim counts from your own side, unlike Plus.',
      },
      third: {
        title: 'Playing for a corner',
        remedy:
          'At arrivals 4 and 10 the order of the rails can change. Keep between 5 and 9.',
      },
    },
  },
  ticky: {
    summary:
      'Slip in behind a ball that is close to a cushion, and collect the same rail twice.',
    whenToUse:
      'The first ball is a little more than a ball’s width off a cushion, and the second lies beyond it, around the corner. The gap acts as a funnel, so it forgives more than it looks.',
    stroke:
      'Play softly, above centre, with a little running spin. The follow carries the cue ball on along the rail.',
    steps: {
      gap: 'Judge the space between the first ball and the cushion in ball widths. The cue ball must fit through, with little to spare.',
      image:
        'Imagine a cue ball touching the cushion beside the first ball. The mirror image lies as far beyond its centre as the real ball lies in front.',
      aim: 'Aim half ball at the side of the image that faces the table. Note where that line crosses the diamonds, and shoot through it.',
    },
    mistakes: {
      first: {
        title: 'A gap that is too wide',
        remedy:
          'The cue ball does not get back to the rail, and you are one cushion short.',
      },
      second: {
        title: 'Touching the rail too early',
        remedy:
          'You hit the first ball full and the cue ball stalls. Aim deeper into the gap.',
      },
      third: {
        title: 'Hitting hard',
        remedy:
          'The first ball flies around the table and can come back for a kiss. Roll it.',
      },
    },
  },
  umbrella: {
    summary: 'Two rails first, then glance off the first ball into the third.',
    whenToUse:
      'The first ball is near a corner or a rail, and hitting it directly leads nowhere. Coming from behind it, you already have two cushions.',
    stroke:
      'Roll the ball above centre with no side spin, so that both rails act most like mirrors.',
    steps: {
      image:
        'Mirror the first ball across one rail, then across the other. The image lies straight through the corner, as far behind it as the ball is in front.',
      angle:
        'Look at the angle between your line and the first rail. The mirror works best near 45°.',
      aim: 'Choose the side of the ball that leads to the third rail, aim half ball at the image, and read where the line crosses the diamonds.',
    },
    mistakes: {
      first: {
        title: 'Trusting the mirror blindly',
        remedy:
          'Real cushions are off by enough to hit the wrong side of the ball. Use the fine aim that Solve gives.',
      },
      second: {
        title: 'Adding side spin',
        remedy: 'It changes both rebounds, and the image no longer holds.',
      },
      third: {
        title: 'Aiming into the corner',
        remedy:
          'The ball can take the rails in the wrong order. Keep half a diamond away.',
      },
    },
  },
};
