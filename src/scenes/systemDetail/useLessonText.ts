import type {ParseKeys} from 'i18next';
import type {PlayedPlan} from 'domain/solver/types';
import type {RailNumber} from 'domain/systems/railNumbers';
import {SYSTEMS} from 'domain/systems/registry';
import {orientSetting} from 'domain/systems/strokeSetting';
import type {lessons} from 'i18n/en';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useStrokeText} from 'i18n/useStrokeText';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';

/** The rail numbers that the lesson texts name, in diamonds. */
const NAMED_NUMBERS = {half: 0.5, one: 1, two: 2, three: 3, five: 5, six: 6};
const MISTAKE_KEYS = ['first', 'second', 'third'] as const;

type StepName = keyof typeof lessons.stepTitles;
/** Each system has the texts of its own three steps only. */
type StepKey = Extract<ParseKeys, `lessons.${string}.steps.${string}`>;

export interface LessonStep {
  title: string;
  text: string;
  /** The step's result in the example. */
  valueText?: string;
  /** The marker on the diagram that shows the result. */
  role?: RailNumber['role'];
}

interface LessonText {
  /** The formula with the example's numbers. */
  workedExample: string;
  steps: LessonStep[];
  strokeAdvice: string;
  /** Null for ball-first, whose stroke depends on the position. */
  standardStroke: string | null;
  mistakes: {title: string; remedy: string}[];
}

/** Words a lesson around its solved example, in the player's notation. */
export function useLessonText(solution: PlayedPlan): LessonText {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatArithmetic} = useSystemText();
  const {formatDegrees, formatSpeed, listTipParts} = useStrokeText();
  const {systemId, reading, shot} = solution;
  const system = SYSTEMS[systemId];
  const formatValue = (value: number, isFactor = false): string =>
    formatRailNumber(formatter, {value, isFactor});
  const numbers = Object.fromEntries(
    Object.entries(NAMED_NUMBERS).map(([name, value]) => [
      name,
      formatValue(value),
    ]),
  );

  function describeExample(): Pick<LessonText, 'workedExample' | 'steps'> {
    const createStep = (
      name: StepName,
      valueText?: string,
      role?: LessonStep['role'],
    ): LessonStep => ({
      title: t(`lessons.stepTitles.${name}`),
      text: t(`lessons.${systemId}.steps.${name}` as StepKey, {
        replace: numbers,
      }),
      valueText,
      role,
    });
    if (reading === null) {
      const {cutAngleDeg, thickness} = shot.hit!;
      const angleText = formatDegrees(cutAngleDeg);
      const thicknessText = formatter.formatNumber(thickness, 2);
      return {
        workedExample: `1 − sin ${angleText} = ${thicknessText}`,
        steps: [
          createStep('route'),
          createStep('cutAngle', angleText),
          createStep('thickness', thicknessText, 'aim'),
        ],
      };
    }
    const aimText = formatValue(reading.aim.value);
    const aimStep = createStep('aim', aimText, 'aim');
    if (reading.kind === 'mirror') {
      return {
        workedExample: t('lessons.mirrorResult', {aim: aimText}),
        steps:
          systemId === 'ticky'
            ? [
                createStep('gap', formatter.formatNumber(reading.gap, 1)),
                createStep('image'),
                aimStep,
              ]
            : [
                createStep('image'),
                createStep('angle', formatDegrees(reading.approachAngleDeg)),
                aimStep,
              ],
      };
    }
    const isFactor = system.family === 'railFirst' && system.hasFactorOperands;
    return {
      workedExample: formatArithmetic(reading),
      steps: [
        createStep(
          systemId === 'reverse' ? 'secondRail' : 'arrival',
          formatValue(reading.arrival, isFactor),
          'arrival',
        ),
        createStep('start', formatValue(reading.start, isFactor), 'start'),
        aimStep,
      ],
    };
  }

  return {
    ...describeExample(),
    strokeAdvice: t(`lessons.${systemId}.stroke`, {replace: numbers}),
    standardStroke:
      reading &&
      t('lessons.standardStroke', {
        tip: listTipParts(
          orientSetting(system.standardSetting, reading.aim.orientation),
        ).join(', '),
        speed: formatSpeed(system.standardSetting.speedLevel),
      }),
    mistakes: MISTAKE_KEYS.map(key => ({
      title: t(`lessons.${systemId}.mistakes.${key}.title`),
      remedy: t(`lessons.${systemId}.mistakes.${key}.remedy`, {
        replace: numbers,
      }),
    })),
  };
}
