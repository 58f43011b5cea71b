export const history = {
  emptyTitle: 'Your games start here',
  emptyMessage:
    'Log a game to get your average. Positions that you save in Solve appear here too.',
  search: 'Search history',
  searchPlaceholder: 'Opponent, note or drill',
  clearSearch: 'Clear search',
  filter: 'Show',
  filters: {
    all: 'All',
    game: 'Games',
    position: 'Positions',
  },
  noMatchTitle: 'Nothing found',
  noMatchMessage: 'Try part of an opponent’s name, a note or a drill.',
  noPositionsTitle: 'No saved positions',
  noPositionsMessage: 'Solve a position and save it to come back to it later.',
  addPosition: 'Set up a position',
  untitledGame: 'Game',
  versus: 'vs {{opponent}}',
  untitledPosition: 'Saved position',
  madeCount: '{{madeCount}} of {{attemptCount}} made',
  openPosition: 'Open in Solve: {{title}}',
  editPosition: 'Edit: {{title}}',
  position: {
    title: 'Edit position',
    saved: 'Note saved',
    delete: 'Delete position',
    deleteTitle: 'Delete this position?',
    deleteMessage:
      'The attempts that you logged on it stay in your statistics.',
    deleted: 'Position deleted',
  },
};
