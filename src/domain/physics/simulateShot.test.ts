import {getDirection} from 'domain/table/coordinates';
import {BALL_DIAMETER} from 'domain/table/dimensions';
import {STANDARD_CONSTANTS} from './constants';
import {MAX_Y, MIN_X, MIN_Y} from './motion';
import {recordShot} from './simulateShot';
import {getPositionAt} from './trajectory';
import {isCleanPoint} from './verdict';

const CENTRE = {x: 1.42, y: 0.71};

function playStroke(balls, stroke, options) {
  const defaults = {
    speed: 2.1,
    directionRad: 0,
    sideOffset: 0,
    verticalOffset: 0.2,
  };
  return recordShot(
    balls,
    {...defaults, ...stroke},
    STANDARD_CONSTANTS,
    options,
  );
}

function listNames({events}) {
  return events.map(event => event.rail ?? `${event.ball}${event.otherBall}`);
}

/** Returns the cue ball's position midway between an event and the next. */
function getLegMidpoint(shot, eventIndex) {
  const {events} = shot;
  return getPositionAt(
    shot,
    0,
    (events[eventIndex].time + events[eventIndex + 1].time) / 2,
  );
}

describe('degenerate placements', () => {
  test('a ball sent exactly into a corner makes two contacts and comes out', () => {
    const cue = {x: MIN_X + 0.5, y: MIN_Y + 0.5};
    const shot = playStroke([cue], {
      directionRad: getDirection(cue, {x: MIN_X, y: MIN_Y}),
    });
    const [first, second] = shot.events;
    expect([first.rail, second.rail].sort()).toEqual(['S', 'W']);
    expect(second.time).toBeCloseTo(first.time, 9);
    const position = getPositionAt(shot, 0, first.time + 0.5);
    expect(Math.min(position.x, position.y)).toBeGreaterThan(0.1);
  });

  test.each([0, 0.0001, -0.0001])(
    'a frozen ball (gap %d m) played into the cushion rebounds but earns no contact',
    gap => {
      const shot = playStroke([{x: 1, y: MIN_Y + gap}], {
        directionRad: -Math.PI / 2,
      });
      expect(listNames(shot).slice(0, 2)).toEqual(['N', 'S']);
    },
  );

  test('a ball 1 mm off the cushion earns the contact', () => {
    const shot = playStroke([{x: 1, y: MIN_Y + 0.001}], {
      directionRad: -Math.PI / 2,
    });
    expect(listNames(shot)[0]).toBe('S');
  });

  test.each([
    {y: MIN_Y, directionRad: 0, rail: 'E'},
    {y: MIN_Y, directionRad: -Math.PI, rail: 'W'},
    {y: MAX_Y, directionRad: Math.PI, rail: 'W'},
  ])(
    'a frozen ball played along the cushion at $directionRad rad first reaches $rail',
    ({y, directionRad, rail}) => {
      const {events} = playStroke([{x: 1, y}], {directionRad});
      expect(events[0].rail).toBe(rail);
      expect(events[0].y).toBeCloseTo(y, 9);
      expect(events[1].rail).toBe(rail === 'E' ? 'W' : 'E');
    },
  );

  test('touching balls in a line pass the stroke on at once', () => {
    const balls = [0, 1, 2].map(index => ({
      x: 1 + index * BALL_DIAMETER,
      y: 0.7,
    }));
    const shot = playStroke(balls, {}, {until: 'rest'});
    expect(listNames(shot).slice(0, 2)).toEqual(['01', '12']);
    expect(shot.events[1].time).toBeCloseTo(0, 9);
    expect(getPositionAt(shot, 2, 0.3).x).toBeGreaterThan(1.5);
  });

  test.each([Math.PI, Math.PI / 2])(
    'a stroke at %d rad does not move a touching ball',
    directionRad => {
      const balls = [CENTRE, {x: CENTRE.x + BALL_DIAMETER, y: CENTRE.y}];
      expect(playStroke(balls, {directionRad}).events[0].type).toBe('cushion');
    },
  );

  test.each([
    {diameters: 0.99, expected: '01'},
    {diameters: 1.01, expected: 'E'},
  ])(
    'a 4.6 m/s pass at $diameters diameters first meets $expected',
    ({diameters, expected}) => {
      const balls = [
        {x: 0.3, y: 0.7},
        {x: 2, y: 0.7 + diameters * BALL_DIAMETER},
      ];
      expect(listNames(playStroke(balls, {speed: 4.6}))[0]).toBe(expected);
    },
  );
});

describe('a three-rail route', () => {
  const cue = {x: 2.1, y: 0.15};
  const first = {x: 1.05, y: 0.5};
  const stroke = {
    speed: 2.8,
    directionRad: 2.79,
    sideOffset: -0.375,
    verticalOffset: 0.15,
  };
  const route = playStroke([cue, first], stroke, {ignoresKisses: true});
  const second = getLegMidpoint(route, 3);

  test('scores on a ball after the third rail, and stops there', () => {
    const shot = playStroke([cue, first, second], stroke);
    expect(listNames(shot)).toEqual(['01', 'N', 'W', 'S', '02']);
    expect(isCleanPoint(shot.verdict)).toBe(true);
    expect(shot.duration).toBe(shot.verdict.endEvent.time);
  });

  test('does not score on a ball after the second rail', () => {
    const shot = playStroke([cue, first, getLegMidpoint(route, 2)], stroke, {
      until: 'rest',
    });
    expect(listNames(shot).slice(0, 4)).toEqual(['01', 'N', 'W', '02']);
    expect(shot.verdict.isPoint).toBe(false);
  });

  test('stops at maxRailCount', () => {
    expect(
      listNames(playStroke([cue, first], stroke, {maxRailCount: 2})),
    ).toEqual(['01', 'N', 'W']);
  });

  test.each([0.2, 0.07, 0.05, 0, -0.05, -0.07, -0.2])(
    'reports a ball %d m left of the third leg as that miss distance',
    offset => {
      const {vx, vy} = route.events[4];
      const scale = offset / Math.hypot(vx, vy);
      const target = {x: second.x - vy * scale, y: second.y + vx * scale};
      const shot = playStroke([cue, first, target], stroke, {
        ignoresKisses: true,
      });
      expect(shot.missDistances[0]).toBeCloseTo(offset, 6);
      expect(shot.verdict.isPoint).toBe(Math.abs(offset) < BALL_DIAMETER);
    },
  );

  test("is a kiss with a ball in the first ball's path, unless kisses are ignored", () => {
    const balls = [
      cue,
      first,
      getPositionAt(route, 1, route.events[0].time + 0.3),
    ];
    expect(playStroke(balls, stroke).verdict.kiss).toMatchObject({
      ball: 1,
      otherBall: 2,
    });
    expect(
      playStroke(balls, stroke, {ignoresKisses: true}).verdict.kiss,
    ).toBeNull();
  });
});
