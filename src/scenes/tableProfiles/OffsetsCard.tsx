import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {CHEVRON} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {OffsetValue} from 'components/OffsetValue';
import {Text} from 'components/Text';
import {getTotalOffset} from 'domain/calibration/profileEdits';
import type {
  ResolvedTable,
  TableSettings,
} from 'domain/calibration/resolveTable';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {useFormatter} from 'i18n/useFormatter';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useIsTextLarge} from 'theme/textScale';

interface Props {
  table: ResolvedTable;
  manualOffsets: TableSettings['offsets'];
}

export function OffsetsCard({table, manualOffsets}: Props): ReactElement {
  const {t} = useTranslation();
  const {notation} = useFormatter();
  const {formatOffset} = useSystemText();
  const isTextLarge = useIsTextLarge();
  const navigation = useAppNavigation();
  return (
    <Card title={t('tables.offsets.title')}>
      <Text tone="secondary">
        {t(`tables.offsets.description.${notation}`)}
      </Text>
      <View>
        {SYSTEM_IDS.map(systemId => {
          const offset = getTotalOffset(table, systemId);
          const offsetText = formatOffset(systemId, offset);
          const note = manualOffsets[systemId]
            ? t('tables.offsets.setByHand')
            : undefined;
          const rowProps = {
            title: t(`common.systems.${systemId}`),
            onPress: () => navigation.navigate('TableOffset', {systemId}),
          };
          // A large name needs the row's width, so its offset goes below it.
          return isTextLarge ? (
            <ListRow
              key={systemId}
              {...rowProps}
              description={[offsetText, note].filter(Boolean).join(', ')}
            />
          ) : (
            <ListRow
              key={systemId}
              {...rowProps}
              description={note}
              valueText={offsetText}
              trailing={
                <>
                  <OffsetValue systemId={systemId} offset={offset} />
                  {CHEVRON}
                </>
              }
            />
          );
        })}
      </View>
    </Card>
  );
}
