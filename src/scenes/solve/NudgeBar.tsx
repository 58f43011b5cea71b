import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Stack';
import type {Point} from 'domain/table/coordinates';
import {VIEW_DIRECTIONS} from 'domain/table/tableView';
import {useTranslation} from 'i18n/useTranslation';
import {styles} from './styles';

interface Props {
  onNudge(direction: Point): void;
  onTypeCoordinates(): void;
}

export function NudgeBar({onNudge, onTypeCoordinates}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row>
      {VIEW_DIRECTIONS.map(direction => (
        <IconButton
          key={direction.name}
          variant="outlined"
          icon={`arrow-${direction.name}`}
          accessibilityLabel={t(`solve.nudge.${direction.name}`)}
          onPress={() => onNudge(direction)}
          style={styles.nudgeButton}
        />
      ))}
      <IconButton
        variant="outlined"
        icon="keyboard-outline"
        accessibilityLabel={t('solve.coordinates.title')}
        onPress={onTypeCoordinates}
        style={styles.nudgeButton}
      />
    </Row>
  );
}
