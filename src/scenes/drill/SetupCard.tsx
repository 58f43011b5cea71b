import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {describeSetup} from 'domain/drills/setup';
import {DEFAULT_BALL_COLORS} from 'domain/table/ballColors';
import {BALL_INDICES, type BallLayout} from 'domain/table/coordinates';
import {useFormatter} from 'i18n/useFormatter';
import {BALL_ROLES} from 'i18n/usePathText';
import {useTranslation} from 'i18n/useTranslation';
import {ballColors} from 'theme/tokens';
import {styles} from './styles';

/** Where to place each ball, measured from the cushions as the diagram shows them. */
export function SetupCard({balls}: {balls: BallLayout}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  return (
    <Card title={t('practice.setup.title')}>
      {BALL_INDICES.map(index => (
        <Row key={index} gap="sm" accessible>
          <View
            style={[
              styles.ballDot,
              {backgroundColor: ballColors[DEFAULT_BALL_COLORS[index]]},
            ]}
          />
          <Stack gap="none" isFlexible>
            <Text variant="caption" tone="secondary">
              {t(`shot.balls.${BALL_ROLES[index]}`)}
            </Text>
            {describeSetup(balls[index]).map(({rail, unit, amount}) => (
              <Text key={rail} weight="bold">
                {t(`practice.setup.from.${rail}`, {
                  distance: t(`practice.setup.${unit}`, {
                    count: amount,
                    amount: formatNumber(amount),
                  }),
                })}
              </Text>
            ))}
          </Stack>
        </Row>
      ))}
      <Text variant="caption" tone="secondary">
        {t('practice.setup.note')}
      </Text>
    </Card>
  );
}
