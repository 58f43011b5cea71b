import {createFormatter} from './formatter';

const english = createFormatter('en', 'diamonds');
const turkish = createFormatter('tr', 'tens');

test('Turkish uses a decimal comma', () => {
  expect(turkish.formatNumber(0.5, 3)).toBe('0,500');
});

test('Turkish writes the percent sign first', () => {
  expect(turkish.formatPercent(0.55)).toBe('%55');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(english.formatNumber(-0.04, 1)).toBe('0.0');
});

test.each([
  [english, 3, 1, '3.0'],
  [english, 2.86, 2, '2.86'],
  [turkish, 3, 1, '30'],
  [turkish, 2.86, 2, '28,6'],
])(
  'formats diamonds in the notation (case %#)',
  (formatter, diamonds, digits, expected) => {
    expect(formatter.formatDiamonds(diamonds, digits)).toBe(expected);
  },
);

test.each([
  ['en', 'Jan 11, 2027'],
  ['ko', '2027년 1월 11일'],
  ['tr', '11 Oca 2027'],
  ['vi', '11/01/2027'],
])('formats a calendar date in %s', (language, expected) => {
  expect(createFormatter(language, 'tens').formatDate('2027-01-11')).toBe(
    expected,
  );
});
