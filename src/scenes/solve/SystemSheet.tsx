import type {ReactElement} from 'react';
import {OptionSheet} from 'components/OptionSheet';
import {selectSetup, updateSetup} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {useTranslation} from 'i18n/useTranslation';

export function SystemSheet({onDismiss}: {onDismiss(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {systemId} = useAppSelector(selectSetup);
  return (
    <OptionSheet
      title={t('common.system')}
      options={[
        {
          value: null,
          label: t('solve.bestSystem'),
          description: t('solve.summaries.best'),
        },
        ...SYSTEM_IDS.map(id => ({
          value: id,
          label: t(`common.systems.${id}`),
          description: t(`solve.summaries.${id}`),
        })),
      ]}
      value={systemId}
      onChange={value => dispatch(updateSetup({systemId: value}))}
      onDismiss={onDismiss}
    />
  );
}
