import type {ValidationErrors} from 'final-form';
import {useState} from 'react';
import {selectActiveProfile, selectActiveTable} from 'data/editor/selectors';
import {useAppSelector} from 'data/hooks';
import {selectActiveProfileValues} from 'data/tableProfiles/selectors';
import {
  getBaseOffset,
  getTotalOffset,
  getTotalOffsetRange,
  setTotalOffset,
} from 'domain/calibration/profileEdits';
import type {SystemId} from 'domain/systems/systemIds';
import {roundToStep, type Range} from 'domain/table/numbers';
import {useActiveProfileSave} from 'hooks/useActiveProfileSave';
import type {Notation} from 'i18n/formatter';
import {parseDecimal} from 'i18n/parseDecimal';
import {useFormatter} from 'i18n/useFormatter';
import {useValidators} from 'i18n/useValidators';

export interface OffsetValues {
  /** The total offset as typed, in `unit`. */
  offset?: string;
}

export interface TableOffsetViewModel {
  /** Undefined for the standard table. */
  profileName: string | undefined;
  unit: Notation | 'degrees';
  /** This and every other number is in diamonds, or in degrees for ball-first. */
  baseOffset: number;
  range: Range;
  initialValues: OffsetValues;
  formatInput(offset: number): string;
  /** Returns null unless the text is a number in `range`. */
  parseInput(values: OffsetValues): number | null;
  validateOffset(values: OffsetValues): ValidationErrors;
  saveOffset(values: OffsetValues): void;
}

export function useTableOffsetViewModel(
  systemId: SystemId,
): TableOffsetViewModel {
  const {formatNumber, notation} = useFormatter();
  const {validateNumber} = useValidators();
  const saveChanges = useActiveProfileSave();
  const settings = useAppSelector(selectActiveProfileValues);
  const table = useAppSelector(selectActiveTable);
  const unit = systemId === 'ballFirst' ? 'degrees' : notation;
  const scale = unit === 'tens' ? 10 : 1;
  const baseOffset = getBaseOffset(settings, table, systemId);
  const range = getTotalOffsetRange(baseOffset);
  const convertToUnit = (offset: number): number =>
    roundToStep(offset * scale, 0.01);
  const formatInput = (offset: number): string =>
    formatNumber(convertToUnit(offset));
  const getError = ({offset}: OffsetValues): string | undefined =>
    validateNumber(offset, {
      min: convertToUnit(range.min),
      max: convertToUnit(range.max),
    });
  const parseInput = (values: OffsetValues): number | null =>
    getError(values)
      ? null
      : roundToStep(parseDecimal(values.offset!)! / scale, 0.01);
  const [initialValues] = useState({
    offset: formatInput(getTotalOffset(table, systemId)),
  });

  return {
    profileName: useAppSelector(selectActiveProfile)?.name,
    unit,
    baseOffset,
    range,
    initialValues,
    formatInput,
    parseInput,
    validateOffset: values => ({offset: getError(values)}),
    saveOffset: values =>
      saveChanges({
        offsets: setTotalOffset(
          settings.offsets,
          systemId,
          baseOffset,
          parseInput(values)!,
        ),
      }),
  };
}
