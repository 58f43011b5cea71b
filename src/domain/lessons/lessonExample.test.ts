import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {TABLE_LENGTH, TABLE_WIDTH} from 'domain/table/dimensions';
import {playLessonExample} from './lessonExample';

test.each(SYSTEM_IDS)('the %s example scores', systemId => {
  expect(playLessonExample(systemId).status).toBe('scores');
});

test('the ball-first example is a half-ball hit', () => {
  expect(playLessonExample('ballFirst').shot?.hit).toMatchObject({
    thickness: 0.5,
    cutAngleDeg: 30,
  });
});

test.each(['ticky', 'umbrella'] as const)(
  'the %s image lies behind the N rail, where the lesson has room for it',
  systemId => {
    const {image} = playLessonExample(systemId).reading;
    expect(image.y).toBeGreaterThan(TABLE_WIDTH);
    expect(Math.abs(image.x - TABLE_LENGTH / 2)).toBeLessThan(
      TABLE_LENGTH / 2 + 0.12,
    );
  },
);

test('the Corner-5 example is played with the formula’s own number', () => {
  expect(playLessonExample('corner5')).toMatchObject({aim: 3, fineAim: null});
});
