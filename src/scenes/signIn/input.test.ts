import {parseCode, parseEmail} from './input';

test.each([
  [' Minh@Example.COM ', 'minh@example.com'],
  ['İlker@example.com', 'ilker@example.com'],
  ['ｍｉｎｈ＠example.com', 'minh@example.com'],
  ['minh@example', null],
  ['minh @example.com', null],
  ['', null],
])('parseEmail(%j) is %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  ['123 456', '', '123456'],
  ['１２３４５６', '', '123456'],
  ['Code: 123456. Valid for 10 minutes.', '', '123456'],
  ['1234567', '123456', '123456'],
  ['12654321', '12', '654321'],
  ['12345', '123456', '12345'],
])('parseCode(%j, %j) is %j', (text, previousCode, expected) => {
  expect(parseCode(text, previousCode)).toBe(expected);
});
