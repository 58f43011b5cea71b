import {isJsonObject, type JsonObject} from '../json';

/** Arrays and null are values and are not merged. */
function applyDefaults(stored: unknown, defaults: unknown): unknown {
  if (stored === undefined) {
    return defaults;
  }
  if (!isJsonObject(stored) || !isJsonObject(defaults)) {
    return stored;
  }
  return {...stored, ...restoreSlices(stored, defaults)};
}

/**
 * Returns each slice of `initialState` with its stored value. A field that the
 * stored value lacks, at any depth of objects, keeps its initial value.
 */
export function restoreSlices<State extends JsonObject>(
  stored: JsonObject,
  initialState: State,
): State {
  return Object.fromEntries(
    Object.entries(initialState).map(([name, defaults]) => [
      name,
      applyDefaults(stored[name], defaults),
    ]),
  ) as State;
}
