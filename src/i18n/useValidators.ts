import {useMemo} from 'react';
import {parseDecimal} from './parseDecimal';
import {useFormatter} from './useFormatter';
import {useTranslation} from './useTranslation';

interface NumberRule {
  min: number;
  max: number;
  isInteger?: boolean;
  isOptional?: boolean;
}

interface TextRule {
  maxLength: number;
  isRequired?: boolean;
}

/** Each function returns the translated error, or undefined for valid input. */
interface Validators {
  validateNumber(
    text: string | undefined,
    rule: NumberRule,
  ): string | undefined;
  validateText(text: string | undefined, rule: TextRule): string | undefined;
}

export function useValidators(): Validators {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  return useMemo<Validators>(
    () => ({
      validateNumber(text = '', {min, max, isInteger, isOptional}) {
        if (isOptional && text.trim() === '') {
          return undefined;
        }
        const value = parseDecimal(text);
        const isValid =
          value !== null &&
          value >= min &&
          value <= max &&
          // "1,000" and "1.000" must not pass as the integer 1.
          !(isInteger && /[.,]/.test(text.normalize('NFKC')));
        if (isValid) {
          return undefined;
        }
        return t(
          isInteger
            ? 'common.validation.wholeNumberRange'
            : 'common.validation.numberRange',
          {min: formatNumber(min), max: formatNumber(max)},
        );
      },
      validateText(text = '', {maxLength, isRequired}) {
        const {length} = [...text.trim()];
        if (isRequired && length === 0) {
          return t('common.validation.required');
        }
        return length > maxLength
          ? t('common.validation.tooLong', {
              max: formatNumber(maxLength),
              length: formatNumber(length),
            })
          : undefined;
      },
    }),
    [t, formatNumber],
  );
}
