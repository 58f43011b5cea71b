import type {Game} from 'domain/records/schemas';

/** Returns each opponent's name once, most recently played first. */
export function listOpponents(sortedGames: readonly Game[]): string[] {
  const names = new Set(sortedGames.map(game => game.opponent).reverse());
  names.delete('');
  return [...names];
}
