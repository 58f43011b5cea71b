import 'i18n/pluralRules';
import {listHistoryEntries} from 'domain/history/entries';
import {createI18n} from 'i18n/createI18n';
import {createGame} from 'testing/progressFixtures';
import {POSITION} from 'testing/recordFixtures';
import {createSearch} from './search';

const {t} = createI18n('en');

function countMatches(query, games, positions = []) {
  return createSearch(t)(listHistoryEntries(games, positions), query).length;
}

test.each([
  ['isil', 'Işıl'],
  ['IŞIL', 'Işıl'],
  ['ismail', 'İsmail'],
  ['İSMAİL', 'ismail'],
  ['cagri', 'Çağrı'],
  ['duc', 'Đức'],
  ['NGUYEN', 'Nguyễn'],
  ['Nguyễn'.normalize('NFD'), 'Nguyễn'],
  [' anh  duc ', 'Đức Anh'],
  ['기', '김민준'],
  ['(a.', 'Club (A.)'],
])('"%s" finds the opponent %s', (query, opponent) => {
  expect(
    countMatches(query, [
      createGame({opponent}),
      createGame({opponent: 'Bob'}),
    ]),
  ).toBe(1);
});

test('every word must match', () => {
  expect(countMatches('duc minh', [createGame({opponent: 'Đức Anh'})])).toBe(0);
});

test('a game is found by the name of a linked drill', () => {
  const games = [
    createGame({linkedDrillIds: ['unknown', 'ticky-1']}),
    createGame(),
  ];
  expect(countMatches(t('drills.ticky-1.name'), games)).toBe(1);
});

test('a position is found by its note and system', () => {
  const position = {...POSITION, id: 'a', note: 'Final', systemId: 'umbrella'};
  expect(countMatches('final umbrella', [createGame()], [position])).toBe(1);
});
