import type {ReactElement} from 'react';
import {Chip} from 'components/Chip';
import {SegmentedControl} from 'components/SegmentedControl';
import {Row} from 'components/Stack';
import type {Orientation} from 'domain/table/orientation';
import {useTranslation} from 'i18n/useTranslation';
import {useIsTextLarge} from 'theme/textScale';
import type {AimDraft} from './useAimViewModel';

interface Props {
  draft: AimDraft;
  onChoose(groupIndex: number): void;
}

/** Chooses the corner that the cue ball travels toward. Ball-first has no such choice. */
export function DirectionPicker({draft, onChoose}: Props): ReactElement | null {
  const {t} = useTranslation();
  const isTextLarge = useIsTextLarge();
  const formatCorner = ({isXFlipped, isYFlipped}: Orientation): string =>
    t(
      `daily.corners.${isYFlipped ? 'bottom' : 'top'}${isXFlipped ? 'Right' : 'Left'}`,
    );
  const options = draft.groups.flatMap(({orientation}, value) =>
    orientation ? {value, label: formatCorner(orientation)} : [],
  );
  if (options.length < 2) {
    return null;
  }
  return isTextLarge ? (
    <Row isWrapping role="radiogroup" aria-label={t('daily.direction')}>
      {options.map(({value, label}) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === draft.groupIndex}
          onPress={() => onChoose(value)}
        />
      ))}
    </Row>
  ) : (
    <SegmentedControl
      accessibilityLabel={t('daily.direction')}
      options={options}
      value={draft.groupIndex}
      onChange={onChoose}
    />
  );
}
