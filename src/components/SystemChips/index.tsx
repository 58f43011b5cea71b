import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from 'components/Chip';
import {Row} from 'components/Stack';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';

interface Props {
  accessibilityLabel: string;
  value: SystemId;
  onChange(value: SystemId): void;
}

/** A choice of one of the eight systems. */
export function SystemChips({
  accessibilityLabel,
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row isWrapping role="radiogroup" aria-label={accessibilityLabel}>
      {SYSTEM_IDS.map(systemId => (
        <Chip
          key={systemId}
          label={t(`common.systems.${systemId}`)}
          isSelected={systemId === value}
          onPress={() => onChange(systemId)}
        />
      ))}
    </Row>
  );
}
