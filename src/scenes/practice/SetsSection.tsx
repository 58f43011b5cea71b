import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Badge} from 'components/Badge';
import {ShotCard} from 'components/ShotCard';
import {Row} from 'components/Stack';
import {StarIcon} from 'components/StarIcon';
import {selectDrillSummaries} from 'data/drills/selectors';
import {useAppSelector} from 'data/hooks';
import {getUtcDate} from 'domain/daily/utcDate';
import {listSetDrills} from 'domain/drills/catalogue';
import {getBestStar} from 'domain/drills/stars';
import {getWeeklyFocus} from 'domain/drills/weeklyFocus';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {useCurrentMinute} from 'hooks/useCurrentMinute';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {styles} from './styles';

function SetCard({
  systemId,
  isFocus,
}: {
  systemId: SystemId;
  isFocus: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const summaries = useAppSelector(selectDrillSummaries);
  const drills = listSetDrills(systemId);
  const stars = drills.map(drill => getBestStar(summaries, drill.id));
  const earnedStars = stars.filter(star => star !== 'none');
  return (
    <ShotCard
      drill={drills[0]}
      title={t(`common.systems.${systemId}`)}
      statusText={[
        t('practice.set.starCount', {
          earned: earnedStars.length,
          total: stars.length,
        }),
        ...earnedStars.map(star => t(`practice.stars.${star}`)),
        ...(isFocus ? [t('practice.weeklyFocus')] : []),
      ].join(', ')}
      onPress={() => navigation.navigate('DrillSet', {systemId})}>
      <Row gap="xxs" isWrapping>
        {stars.map((star, index) => (
          <StarIcon key={index} star={star} />
        ))}
        {isFocus && <Badge tone="gold" label={t('practice.weeklyFocus')} />}
      </Row>
    </ShotCard>
  );
}

export function SetsSection(): ReactElement {
  const focusSystemId = getWeeklyFocus(getUtcDate(useCurrentMinute()));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {SYSTEM_IDS.map(systemId => (
        <SetCard
          key={systemId}
          systemId={systemId}
          isFocus={systemId === focusSystemId}
        />
      ))}
    </ScrollView>
  );
}
