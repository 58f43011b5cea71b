import type {ReactElement} from 'react';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {TableThumbnail} from 'components/TableThumbnail';
import {selectEditorBallColors} from 'data/editor/selectors';
import {loadLayout} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {useTranslation} from 'i18n/useTranslation';
import {useIsTextLarge} from 'theme/textScale';

const EXAMPLE_IDS = [...SYSTEM_IDS, 'kiss'] as const;

export function ExamplesSheet({onDismiss}: {onDismiss(): void}): ReactElement {
  const {t} = useTranslation();
  const isTextLarge = useIsTextLarge();
  const dispatch = useAppDispatch();
  const ballColors = useAppSelector(selectEditorBallColors);
  return (
    <Sheet title={t('solve.examples')} onDismiss={onDismiss}>
      {EXAMPLE_IDS.map(id => (
        <ListRow
          key={id}
          title={t(
            id === 'kiss' ? 'solve.kissExample' : `common.systems.${id}`,
          )}
          description={t(`solve.summaries.${id}`)}
          trailing={
            !isTextLarge && (
              <TableThumbnail
                balls={EXAMPLE_LAYOUTS[id]}
                ballColors={ballColors}
                width={84}
              />
            )
          }
          onPress={() => {
            dispatch(loadLayout(EXAMPLE_LAYOUTS[id]));
            onDismiss();
          }}
        />
      ))}
    </Sheet>
  );
}
