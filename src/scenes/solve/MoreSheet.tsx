import type {UnknownAction} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {Field} from 'components/Field';
import {ListRow} from 'components/ListRow';
import {SegmentedControl} from 'components/SegmentedControl';
import {Sheet} from 'components/Sheet';
import {
  selectSetup,
  swapBallOrder,
  turnView,
  updateSetup,
} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {useTranslation} from 'i18n/useTranslation';

const CUE_COLORS = ['white', 'yellow'] as const;

export function MoreSheet({onDismiss}: {onDismiss(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {cueColor} = useAppSelector(selectSetup);

  function dispatchAndDismiss(action: UnknownAction): void {
    dispatch(action);
    onDismiss();
  }

  return (
    <Sheet title={t('solve.more.title')} onDismiss={onDismiss}>
      <Field label={t('solve.more.cueColor')}>
        <SegmentedControl
          accessibilityLabel={t('solve.more.cueColor')}
          options={CUE_COLORS.map(value => ({
            value,
            label: t(`solve.more.${value}`),
          }))}
          value={cueColor}
          onChange={value => dispatch(updateSetup({cueColor: value}))}
        />
      </Field>
      <ListRow
        icon="swap-horizontal"
        title={t('solve.more.swap')}
        description={t('solve.more.swapHint')}
        trailing={null}
        onPress={() => dispatchAndDismiss(swapBallOrder())}
      />
      <ListRow
        icon="rotate-3d-variant"
        title={t('solve.more.turn')}
        description={t('solve.more.turnHint')}
        trailing={null}
        onPress={() => dispatchAndDismiss(turnView())}
      />
    </Sheet>
  );
}
