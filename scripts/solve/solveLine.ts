import JSON5 from 'json5';
import {z} from 'zod';
import {resolveTable, STANDARD_SETTINGS} from 'domain/calibration/resolveTable';
import {tableProfileSchema} from 'domain/records/schemas';
import {solvePosition} from 'domain/solver/solve';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {PlacementError} from 'domain/table/validateLayout';
import {formatSolutions, type SolutionOutput} from './formatSolutions';

/** Accepts NaN and infinities, so that placement validation can name the ball. */
const coordinateSchema = z.custom<number>(value => typeof value === 'number', {
  error: ({input}) => `expected a number, received ${JSON.stringify(input)}`,
});
const centreSchema = z
  .tuple([coordinateSchema, coordinateSchema])
  .transform(([x, y]) => ({x, y}));
const identifiedSchema = z.object({id: z.union([z.string(), z.number()])});
const positionSchema = z.object({
  balls: z.tuple([centreSchema, centreSchema, centreSchema]),
  systemId: z.enum(SYSTEM_IDS).nullish(),
  offsets: tableProfileSchema.shape.offsets.nullish(),
});

type LineOutput = {id: string | number | null} & (
  {elapsedMs: number; solutions: SolutionOutput[]} | {error: string}
);

/** Returns the message of an error that the input caused, and rethrows any other. */
function describeInputError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(
        ({path, message}) =>
          `${z.core.toDotPath(path) || 'position'}: ${message}`,
      )
      .join('; ');
  }
  if (error instanceof SyntaxError || error instanceof PlacementError) {
    return error.message;
  }
  throw error;
}

/** Solves the position on one input line. JSON5 also reads the `NaN` that Python writes. */
export function solveLine(line: string, lineNumber: number): LineOutput {
  let id: LineOutput['id'] = null;
  try {
    const row: unknown = JSON5.parse(line);
    id = identifiedSchema.safeParse(row).data?.id ?? null;
    const {balls, systemId, offsets} = positionSchema.parse(row);
    const table = resolveTable({...STANDARD_SETTINGS, offsets: offsets ?? {}});
    const startMs = performance.now();
    const result = solvePosition({balls, table, systemId});
    const elapsedMs = Math.round(performance.now() - startMs);
    return {id, elapsedMs, solutions: formatSolutions(result)};
  } catch (error) {
    return {id, error: `Line ${lineNumber}: ${describeInputError(error)}`};
  }
}
