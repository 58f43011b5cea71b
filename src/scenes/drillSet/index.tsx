import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {DrillCard} from 'components/DrillCard';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {listSetDrills, listSystemDrills} from 'domain/drills/catalogue';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';

export function DrillSetScene({
  navigation,
  route,
}: StackSceneProps<'DrillSet'>): ReactElement {
  const {t} = useTranslation();
  const {formatFormula} = useSystemText();
  const {systemId} = route.params;
  return (
    <Screen title={t(`common.systems.${systemId}`)} leading="back">
      <Card>
        <ListRow
          icon="school-outline"
          title={t('practice.lesson')}
          description={formatFormula(systemId)}
          onPress={() => navigation.navigate('SystemDetail', {systemId})}
        />
      </Card>
      {listSetDrills(systemId).map(drill => (
        <DrillCard
          key={drill.id}
          drill={drill}
          caption={`${t('practice.set.order', {order: drill.order})} · ${t(`practice.levels.${drill.level}`)}`}
        />
      ))}
      <Text variant="label" weight="extraBold" role="heading">
        {t('practice.set.more')}
      </Text>
      {listSystemDrills(systemId)
        .filter(drill => drill.order === null)
        .map(drill => (
          <DrillCard
            key={drill.id}
            drill={drill}
            caption={t(`practice.levels.${drill.level}`)}
          />
        ))}
    </Screen>
  );
}
