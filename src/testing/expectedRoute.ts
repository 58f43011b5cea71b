import type {Aim} from 'domain/systems/types';

const LONG = '[NS]';
const SHORT = '[WE]';

/** Each system's contacts as the sources define them: rails by letter, balls by index. */
const ROUTE_PATTERNS = {
  ballFirst: '1',
  corner5: '(N[WE]S|S[WE]N)',
  plus: `${SHORT}(NS|SN)`,
  reverse: `(NS|SN)${SHORT}`,
  crossTable: '(NSN|SNS)',
  endRail: `(W${LONG}E|E${LONG}W)`,
  ticky: '(N1N|S1S)',
  umbrella: `(${LONG}${SHORT}|${SHORT}${LONG})1`,
};

export function getExpectedRoute({systemId}: Aim) {
  return new RegExp(`^${ROUTE_PATTERNS[systemId]}`);
}
