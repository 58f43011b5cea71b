import type {ReactElement} from 'react';
import {Collapsible} from 'components/Collapsible';
import {Field} from 'components/Field';
import {SystemSources} from 'components/SystemSources';
import {Text} from 'components/Text';
import {selectActiveProfile, selectActiveTable} from 'data/editor/selectors';
import {useAppSelector} from 'data/hooks';
import type {SystemId} from 'domain/systems/systemIds';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';

export function AssumptionsPanel({
  systemId,
}: {
  systemId: SystemId;
}): ReactElement {
  const {t} = useTranslation();
  const {formatFormula, formatRange, formatOffset} = useSystemText();
  const profile = useAppSelector(selectActiveProfile);
  const {calibratedOffsets, manualOffsets} = useAppSelector(selectActiveTable);
  return (
    <Collapsible
      icon="book-open-variant"
      title={t('solution.assumptions.title')}>
      <Field label={t('solution.assumptions.formula')}>
        <Text variant="label" tone="gold">
          {formatFormula(systemId)}
        </Text>
        {systemId === 'ballFirst' && (
          <Text>{t('solution.assumptions.deflection')}</Text>
        )}
      </Field>
      <Field label={t('systems.range')}>
        <Text>{formatRange(systemId)}</Text>
      </Field>
      <Field label={t('solution.assumptions.calibration')}>
        <Text>
          {t('solution.assumptions.offsets', {
            table: profile?.name ?? t('shot.standardTable'),
            calibrated: formatOffset(systemId, calibratedOffsets[systemId]),
            manual: formatOffset(systemId, manualOffsets[systemId]),
          })}
        </Text>
        {manualOffsets[systemId] !== 0 && (
          <Text>{t('solution.assumptions.manualOffset')}</Text>
        )}
      </Field>
      <Field label={t('solution.assumptions.simulation')}>
        <Text>{t('solution.assumptions.physics')}</Text>
        <Text>{t('solution.assumptions.chance')}</Text>
      </Field>
      <Field label={t('systems.source')}>
        <SystemSources systemId={systemId} />
      </Field>
    </Collapsible>
  );
}
