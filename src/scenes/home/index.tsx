import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {DrillCard} from 'components/DrillCard';
import {IconButton} from 'components/IconButton';
import {LiveGameCard} from 'components/LiveGameCard';
import {Screen} from 'components/Screen';
import {ShotCard} from 'components/ShotCard';
import {StreakCard} from 'components/StreakCard';
import {Text} from 'components/Text';
import {listSetDrills} from 'domain/drills/catalogue';
import {useFormatter} from 'i18n/useFormatter';
import {usePracticeText} from 'i18n/usePracticeText';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {RestoreOfferCard} from 'scenes/account/RestoreOfferCard';
import {DailyCard} from './DailyCard';
import {useHomeViewModel} from './useHomeViewModel';

export function HomeScene(): ReactElement {
  const {t} = useTranslation();
  const {formatPercent} = useFormatter();
  const {formatPlanReason} = usePracticeText();
  const navigation = useAppNavigation();
  const model = useHomeViewModel();
  const {focusSystemId, focusAccuracy, nextPlanEntry, unfinishedDrill} = model;
  return (
    <Screen
      title={t('home.title')}
      trailing={
        <IconButton
          icon="cog-outline"
          accessibilityLabel={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <StreakCard
        streak={model.streak}
        note={model.streak.current === 0 ? t('home.startStreak') : undefined}
      />
      {unfinishedDrill && (
        <DrillCard drill={unfinishedDrill} caption={t('home.resumeDrill')} />
      )}
      <DailyCard
        puzzleDate={model.puzzleDate}
        entry={model.entry}
        now={model.now}
      />
      <RestoreOfferCard />
      {model.isNewPlayer && (
        <Card title={t('home.welcome.title')}>
          <Text tone="secondary">{t('home.welcome.message')}</Text>
          <Button
            variant="secondary"
            icon="target"
            label={t('home.welcome.action')}
            onPress={() => navigation.navigate('Tabs', {screen: 'Solve'})}
          />
        </Card>
      )}
      <ShotCard
        drill={listSetDrills(focusSystemId)[0]}
        caption={t('practice.weeklyFocus')}
        title={t(`common.systems.${focusSystemId}`)}
        description={
          focusAccuracy === null
            ? t('home.learnSystem')
            : t('home.accuracy', {accuracy: formatPercent(focusAccuracy)})
        }
        onPress={() =>
          navigation.navigate('SystemDetail', {systemId: focusSystemId})
        }
      />
      {nextPlanEntry && (
        <DrillCard
          drill={nextPlanEntry.drill}
          caption={t('home.nextInPlan')}
          description={formatPlanReason(nextPlanEntry.reason)}
        />
      )}
      <LiveGameCard />
    </Screen>
  );
}
