import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {DayStatus, StreakDay, StreakSummary} from 'domain/daily/streak';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {colors, radii, sizes} from 'theme/tokens';

const DAY_SIZE = 28;
const DAY_ICONS: Partial<Record<DayStatus, {name: IconName; color: string}>> = {
  played: {name: 'check-bold', color: colors.gold},
  frozen: {name: 'snowflake', color: colors.info},
};

function Day({date, status}: StreakDay): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const icon = DAY_ICONS[status];
  return (
    <Stack
      gap="xxs"
      align="center"
      isFlexible
      accessible
      role="img"
      aria-label={`${formatDate(date, 'dayMonth')}, ${t(`daily.streak.days.${status}`)}`}>
      <View style={[styles.day, styles[status]]}>
        {icon && <Icon {...icon} size={sizes.smallIcon - 2} />}
      </View>
      <Text variant="caption" tone="secondary" maxScale={1.15}>
        {formatDate(date, 'weekday')}
      </Text>
    </Stack>
  );
}

interface Props {
  streak: StreakSummary;
  /** A line below the days. */
  note?: string;
}

/** The streak, the freezes left and, once there is an entry, the last seven days. */
export function StreakCard({streak, note}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {current, best, freezes, recentDays} = streak;
  const unitText = t('daily.streak.unit');
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Row
          accessible
          role="group"
          aria-label={`${formatNumber(current)} ${unitText}`}
          style={styles.shrinking}>
          <Icon
            name="fire"
            size={34}
            color={current > 0 ? colors.gold : colors.fieldBorder}
          />
          <Text variant="heading">{formatNumber(current)}</Text>
          <Text variant="label" weight="extraBold" style={styles.shrinking}>
            {unitText}
          </Text>
        </Row>
        <Badge
          icon="snowflake"
          tone={freezes > 0 ? 'info' : 'primary'}
          label={t('daily.streak.freezes', {count: freezes})}
        />
      </Row>
      {best > 0 && (
        <Row gap="none">
          {recentDays.map(day => (
            <Day key={day.date} {...day} />
          ))}
        </Row>
      )}
      {note ? <Text tone="secondary">{note}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  played: {backgroundColor: colors.warningTint},
  frozen: {backgroundColor: colors.infoTint},
  open: {borderWidth: 2, borderColor: colors.text},
  empty: {backgroundColor: colors.raised},
});
