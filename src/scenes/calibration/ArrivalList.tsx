import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {useTranslation} from 'i18n/useTranslation';
import {useArrivalText} from './useArrivalText';
import type {CalibrationViewModel} from './useCalibrationViewModel';

const SHOT_ICONS = [
  'numeric-1-circle-outline',
  'numeric-2-circle-outline',
  'numeric-3-circle-outline',
] as const;

/** The marked arrivals. A row opens its shot again. */
export function ArrivalList({
  model,
}: {
  model: CalibrationViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {formatLine, formatArrival} = useArrivalText();
  return (
    <Card title={t('tables.calibration.arrivals')}>
      <View>
        {model.arrivals.map((arrival, index) => (
          <ListRow
            key={index}
            icon={SHOT_ICONS[index]}
            title={formatArrival(index, arrival)}
            description={formatLine(index)}
            onPress={() => model.openShot(index)}
          />
        ))}
      </View>
    </Card>
  );
}
