import {memo, type ReactElement} from 'react';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Stack';
import {TableThumbnail} from 'components/TableThumbnail';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {loadPosition} from 'data/editor/slice';
import {useAppDispatch} from 'data/hooks';
import type {Tally} from 'domain/progress/accuracy';
import type {Position} from 'domain/records/schemas';
import {getBallColors} from 'domain/table/ballColors';
import {convertFromStoredLayout} from 'domain/table/coordinates';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useIsTextLarge} from 'theme/textScale';
import {colors} from 'theme/tokens';
import {styles} from './styles';

interface Props {
  position: Position;
  /** The attempts logged on the position, if any. */
  tally: Tally | undefined;
}

export const PositionCard = memo(function PositionCard({
  position,
  tally,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {formatDate} = useFormatter();
  const isTextLarge = useIsTextLarge();
  const Layout = isTextLarge ? Stack : Row;
  const title = position.note || t('history.untitledPosition');
  const date = formatDate(position.createdAt, 'dayMonth');
  const details = [
    position.systemId
      ? `${date} · ${t(`common.systems.${position.systemId}`)}`
      : date,
    ...(tally ? [t('history.madeCount', {...tally})] : []),
  ];

  function openInSolve(): void {
    dispatch(loadPosition(position));
    navigation.popTo('Tabs', {screen: 'Solve'});
  }

  return (
    <Card style={[styles.card, styles.positionCard]}>
      <Touchable
        accessibilityLabel={[
          t('history.openPosition', {title}),
          ...details,
        ].join(', ')}
        onPress={openInSolve}
        style={styles.positionButton}>
        <Layout gap="sm">
          <Row>
            <TableThumbnail
              balls={convertFromStoredLayout(position)}
              ballColors={getBallColors(position)}
            />
          </Row>
          <Stack gap="none" isFlexible={!isTextLarge}>
            <Text weight="extraBold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary">
              {details.join('\n')}
            </Text>
          </Stack>
        </Layout>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        color={colors.textSecondary}
        accessibilityLabel={t('history.editPosition', {title})}
        onPress={() =>
          navigation.navigate('PositionForm', {positionId: position.id})
        }
        style={styles.editButton}
      />
    </Card>
  );
});
