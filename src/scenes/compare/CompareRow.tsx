import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Row, Stack} from 'components/Stack';
import {StatusBadge, useStatusText} from 'components/StatusBadge';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Solution} from 'domain/solver/types';
import {NO_VALUE} from 'i18n/formatter';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {styles} from './styles';

export const NUMBER_COLUMNS = ['aim', 'arrival', 'margin'] as const;

interface Props {
  solution: Solution;
  isSelected: boolean;
  /** Puts the numbers below the name, where the columns do not fit. */
  isStacked: boolean;
  onPress(): void;
}

export function CompareRow({
  solution,
  isSelected,
  isStacked,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatAim, formatMargin} = useSystemText();
  const formatStatus = useStatusText();
  const {systemId, shot, status, markers} = solution;
  const arrival = shot?.arrival ?? null;
  const values = {
    aim: formatAim(solution),
    arrival:
      arrival === null
        ? null
        : formatRailNumber(formatter, {
            value: arrival,
            isFactor: markers.some(({isFactor}) => isFactor),
          }),
    margin: formatMargin(solution),
  };
  const name = t(`common.systems.${systemId}`);
  const getLabel = (column: keyof typeof values): string =>
    t(
      column === 'aim' && systemId === 'ballFirst'
        ? 'shot.thickness'
        : `solution.compare.${column}`,
    );
  const details = NUMBER_COLUMNS.filter(column => values[column] !== null).map(
    column => `${getLabel(column)}\u00a0${values[column]}`,
  );
  const tone =
    status === 'scores' || status === 'kiss' ? 'primary' : 'secondary';
  const hasBadge = tone === 'primary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[name, ...details, formatStatus(solution)].join(', ')}
      onPress={onPress}
      style={[
        styles.row,
        isStacked && styles.stackedRow,
        isSelected && styles.selectedRow,
      ]}>
      {isStacked ? (
        <>
          <Row isWrapping justify="space-between">
            <Text weight="extraBold" tone={tone}>
              {name}
            </Text>
            <StatusBadge solution={solution} />
          </Row>
          {details.length > 0 && (
            <Text tone="secondary">{details.join(' · ')}</Text>
          )}
        </>
      ) : (
        <>
          <Stack gap="none" isFlexible>
            <Text weight="extraBold" tone={tone}>
              {name}
            </Text>
            {!hasBadge && (
              <Text variant="caption" tone="secondary">
                {formatStatus(solution)}
              </Text>
            )}
          </Stack>
          {NUMBER_COLUMNS.map(column => (
            <Text key={column} tone={tone} style={styles.numberCell}>
              {values[column] ?? NO_VALUE}
            </Text>
          ))}
          <View style={styles.statusCell}>
            {hasBadge ? (
              <StatusBadge solution={solution} />
            ) : (
              <Text tone="secondary">{NO_VALUE}</Text>
            )}
          </View>
        </>
      )}
    </Touchable>
  );
}
