import {parseDecimal} from './parseDecimal';

test.each([
  ['0.7', 0.7],
  ['0,7', 0.7],
  [' ,7 ', 0.7],
  ['+0.5', 0.5],
  ['−0.5', -0.5],
  ['２０', 20],
])('parses %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', 'abc', '1e3', '0x10', '1,2,3', 'Infinity', '2 0'])(
  'refuses %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
