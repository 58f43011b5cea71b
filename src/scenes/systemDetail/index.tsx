import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from 'components/Screen';
import type {StackSceneProps} from 'navigation/routes';

export function SystemDetailScene({
  route,
}: StackSceneProps<'SystemDetail'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t(`common.systems.${route.params.systemId}`)} leading="back">
      {null}
    </Screen>
  );
}
