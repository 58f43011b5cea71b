export const drills = {
  'ballFirst-1': {
    name: 'Outside angle, half ball',
    tip: 'Aim the centre of the cue ball at the edge of the yellow and let it roll. Clearly thicker or thinner brings a kiss.',
  },
  'ballFirst-2': {
    name: 'Side angle',
    tip: 'The thickness is forgiving here, but the speed is not. Stroke softly: a hard hit opens the angle and runs long.',
  },
  'ballFirst-3': {
    name: 'Inside angle, no spin',
    tip: 'With no side spin, thickness alone sets the line. Thicker comes up short of the red; thinner runs past it.',
  },
  'ballFirst-4': {
    name: 'Double cushion',
    tip: 'Cross the table and come off the short rail. A thin hit dives into the corner, so err slightly on the thick side.',
  },
  'ballFirst-5': {
    name: 'Twice around',
    tip: 'Stay thin: the cue ball keeps its pace for five rails, and the yellow stays out of its way. Any thicker is a kiss.',
  },
  'ballFirst-6': {
    name: 'Thin outside angle',
    tip: 'The spin makes this angle, not the hit. Use full side and a calm stroke: force or too little spin comes up short.',
  },
  'ballFirst-7': {
    name: 'Long inside angle',
    tip: 'Hit high with no side spin. The last leg is a full table long, so check the thickness once more before you shoot.',
  },
  'ballFirst-8': {
    name: 'Double the rail',
    tip: 'Reverse spin brings the cue ball back to the same long rail. Too thin, or too little spin, and it never returns.',
  },
  'corner5-1': {
    name: 'The basic track',
    tip: 'Every other track is measured from this one. If you come up short, check your running spin before you change the aim.',
  },
  'corner5-2': {
    name: 'From the long rail',
    tip: 'On the long rail, each diamond counts half as much for the start. Read yours along the cue, not straight across from the ball.',
  },
  'corner5-3': {
    name: 'Into the corner',
    tip: 'The basic track ends in this corner. Keep the same spin and follow through, so the ball still has pace when it gets there.',
  },
  'corner5-4': {
    name: 'From the short rail',
    tip: 'Arrival numbers crowd together past the middle. Find the third-rail point first, then subtract. If you run long, raise the aim.',
  },
  'corner5-5': {
    name: 'Off the fourth rail',
    tip: 'Trace the path backwards from the balls, through the fourth rail to the third. That point is your arrival.',
  },
  'corner5-6': {
    name: 'The tight turn',
    tip: 'The whole shot stays in half the table. Play it softly and measure the spin: too much of it runs long.',
  },
  'corner5-7': {
    name: 'Cue ball in the open',
    tip: 'Away from the rail, the start moves with the aim. Pivot the cue over the ball until start minus aim gives the arrival.',
  },
  'corner5-8': {
    name: 'The longest track',
    tip: 'At the edge of the system, the ball meets the first rail at a shallow angle. Sight the diamond carefully: a small error grows.',
  },
  'plus-1': {
    name: 'Test your spin',
    tip: 'This is the reference line for Plus. Adjust your spin until it arrives, then use that same spin on every Plus shot.',
  },
  'plus-2': {
    name: 'Close to the corner',
    tip: 'A small aim number means a small gain. Make sure you hit the short rail first; if you run long, aim nearer the corner.',
  },
  'plus-3': {
    name: 'Down to the far corner',
    tip: 'In Plus, more spin makes the ball shorter, not longer. Stay with a single tip on this long track.',
  },
  'plus-4': {
    name: 'On to the short rail',
    tip: 'The balls lie well past the third rail. Follow the outgoing line back to the long rail and read the arrival there.',
  },
  'plus-5': {
    name: 'Back off the end',
    tip: 'The cue ball passes the balls and comes back off the fourth rail. Extra spin shortens the track, so keep it exact.',
  },
  'plus-6': {
    name: 'Four diamonds further',
    tip: 'Each half diamond on the short rail adds a whole one to the arrival. With too little spin, this one runs long.',
  },
  'plus-7': {
    name: 'Find your start',
    tip: 'The cue ball is far from the rail. Extend your cue line back to the long rail for the start, then add the aim.',
  },
  'plus-8': {
    name: 'Around the back',
    tip: 'Go through the corner and meet the balls from behind. Half a tip too little spin runs half a diamond long.',
  },
  'reverse-1': {
    name: 'First reverse',
    tip: 'The spin holds the ball back on the first rail and runs from the second. Watch the second-rail contact: that is your number.',
  },
  'reverse-2': {
    name: 'Steep and narrow',
    tip: 'The ball crosses almost straight, then climbs along the short rail. With too little spin it slips long into the corner.',
  },
  'reverse-3': {
    name: 'The wide reverse',
    tip: 'From this far back the ball tends to hold up short. Do not add spin or force: both shorten it further.',
  },
  'reverse-4': {
    name: 'Deep in the corner',
    tip: 'The second and third rails come close together. Keep all of your spin, or the ball reaches the short rail too early.',
  },
  'reverse-5': {
    name: 'Reverse, four rails',
    tip: 'The ball returns to the first rail before it scores. Use a long, smooth stroke so the spin lasts all the way.',
  },
  'reverse-6': {
    name: 'Along the short rail',
    tip: 'Slip between the yellow and the cushion, which guides you to the red. If you run long, raise the aim a little.',
  },
  'reverse-7': {
    name: 'Reverse from the open',
    tip: 'The first rail is close, so it is tempting to jab. Read the start along the cue and keep your usual speed.',
  },
  'reverse-8': {
    name: 'Four rails in a narrow lane',
    tip: 'The path passes the balls on both sides before it scores. Half a tip too little spin runs long and misses them.',
  },
  'crossTable-1': {
    name: 'Zigzag to the corner',
    tip: 'The short rail beside the balls widens the target. The steps shrink a little, so aim a touch further than the formula.',
  },
  'crossTable-2': {
    name: 'One diamond a step',
    tip: 'Hit exactly on the vertical centre line. Half a tip of side moves the third rail by more than half a diamond.',
  },
  'crossTable-3': {
    name: 'Half a diamond a step',
    tip: 'You shoot almost straight across. Any reverse spin stops the ball from advancing, so check your tip before each try.',
  },
  'crossTable-4': {
    name: 'Four full crossings',
    tip: 'The balls are back on your side, so you need more pace. Get it from a longer stroke, without twisting the cue.',
  },
  'crossTable-5': {
    name: 'Just off the third rail',
    tip: 'Pick the third-rail point beside the balls and divide the distance by three. Then aim a touch further, as it falls short.',
  },
  'crossTable-6': {
    name: 'Zigzag at the end',
    tip: 'There is little room between the legs. A hint of running spin takes you past both balls, so keep the cue level and centred.',
  },
  'crossTable-7': {
    name: 'Close to the first rail',
    tip: 'Count the steps from where your cue line meets the rail behind you, not from the cue ball.',
  },
  'crossTable-8': {
    name: 'The length of the table',
    tip: 'Two diamonds a step is the limit of the system. Hit high so the ball rolls at once, and add no spin to help it along.',
  },
  'endRail-1': {
    name: 'Times seven',
    tip: 'The middle of the far short rail is number seven. Multiply your start by it and roll the ball.',
  },
  'endRail-2': {
    name: 'Times eight',
    tip: 'A higher arrival brings the ball back nearer your own long rail. Use just a hint of reverse spin, the same each time.',
  },
  'endRail-3': {
    name: 'Corner to corner',
    tip: 'You aim close to the opposite corner from a full table away. Make sure of the short rail first.',
  },
  'endRail-4': {
    name: 'Times five',
    tip: 'The ball meets the long rail late and shallow. Spin matters most here: half a tip moves the arrival by a ball or two.',
  },
  'endRail-5': {
    name: 'All four rails',
    tip: 'Go through the corner and reach the balls off your own long rail. Follow through, or the ball dies before it scores.',
  },
  'endRail-6': {
    name: 'Times nine',
    tip: 'Balls in the corner make a big target. Arrive on the short rail first: too high an aim reaches the long rail instead.',
  },
  'endRail-7': {
    name: 'Times six from the open',
    tip: 'Guess a start, multiply, and lay the cue on that line. Adjust until the line passes through the cue ball.',
  },
  'endRail-8': {
    name: 'There and back',
    tip: 'Two full lengths magnify every error. Sight the diamond from behind the cue and keep your head still.',
  },
  'ticky-1': {
    name: 'Ticky in the corner',
    tip: 'Enter the gap softly and catch about half of the yellow. Meeting the rail too early makes the hit too thick.',
  },
  'ticky-2': {
    name: 'Two diamonds out',
    tip: 'The cue ball has to hug the rail to the corner. A thin hit leaves the rail, so aim a hair earlier if in doubt.',
  },
  'ticky-3': {
    name: 'The narrow gap',
    tip: 'The gap is just one ball wide. Aim at the yellow’s mirror image and do not force it: a thick hit loses its pace.',
  },
  'ticky-4': {
    name: 'Ticky from mid-rail',
    tip: 'The corner is over three diamonds away. Stay just under half ball: a thicker hit ends in a kiss.',
  },
  'ticky-5': {
    name: 'Out to the open table',
    tip: 'The red is far from the corner, so the spin must carry you out to it. Hit a little over half ball and keep the spin exact.',
  },
  'ticky-6': {
    name: 'Ticky up close',
    tip: 'From this close you can see the contact point. Pick it on the cushion and take a full half of the yellow.',
  },
  'ticky-7': {
    name: 'Beat the kiss',
    tip: 'The yellow passes right by the red. Hit it under half ball; any thicker drives it into the red.',
  },
  'ticky-8': {
    name: 'The long way back',
    tip: 'Half a table separates the corner from the red. Repeat the same thickness and spin, and note on which side you miss.',
  },
  'umbrella-1': {
    name: 'Two rails and inside',
    tip: 'Come off two rails into the gap behind the yellow. The cushion then guides you to the corner, unless you hit too full.',
  },
  'umbrella-2': {
    name: 'Half ball to the corner',
    tip: 'Roll the ball with no side spin and take half of the yellow. Keep it soft: more speed makes the hit thinner.',
  },
  'umbrella-3': {
    name: 'Graze and turn',
    tip: 'Only graze the yellow on your way to the third rail. A full hit sends it across your path for a kiss.',
  },
  'umbrella-4': {
    name: 'Along the long rail',
    tip: 'Short rail first, then in behind the yellow. Hit it thick and follow through it along the cushion to the red.',
  },
  'umbrella-5': {
    name: 'Open umbrella',
    tip: 'Both balls are in the open, so no cushion helps you. Clip the yellow thinly and keep your speed constant.',
  },
  'umbrella-6': {
    name: 'Short rail first',
    tip: 'The same mirror image works from the short rail. Hit high and soft, and go into the yellow thick.',
  },
  'umbrella-7': {
    name: 'The outside umbrella',
    tip: 'Pass on the open side of the yellow, away from the corner. A thin touch barely bends your line; a thick one ruins it.',
  },
  'umbrella-8': {
    name: 'Across and back',
    tip: 'A quarter of the yellow turns you across the table. Too thin and you fly wide, so trust the number.',
  },
};
