import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';

interface Props {
  isCalibrated: boolean;
  onClear(): void;
}

export function CalibrationCard({isCalibrated, onClear}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isClearing, setIsClearing] = useState(false);
  return (
    <Card title={t('tables.calibration.title')}>
      <Text tone="secondary">{t('tables.calibration.invitation')}</Text>
      <Stack gap="xxs">
        <Button
          variant={isCalibrated ? 'secondary' : 'primary'}
          icon="bullseye-arrow"
          label={t(`tables.calibration.${isCalibrated ? 'restart' : 'start'}`)}
          onPress={() => navigation.navigate('Calibration')}
        />
        {isCalibrated && (
          <Button
            isCompact
            variant="text"
            label={t('tables.calibration.clear')}
            onPress={() => setIsClearing(true)}
          />
        )}
      </Stack>
      {isClearing && (
        <ConfirmSheet
          title={t('tables.calibration.clearTitle')}
          message={t('tables.calibration.clearMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsClearing(false);
            onClear();
          }}
          onDismiss={() => setIsClearing(false)}
        />
      )}
    </Card>
  );
}
