import type {ReactElement} from 'react';
import {Text} from 'components/Text';
import type {StrokeSetting} from 'domain/systems/strokeSetting';
import {useStrokeText} from 'i18n/useStrokeText';
import {useTranslation} from 'i18n/useTranslation';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

/** The tip and speed as text, for a window too short to show the tiles without scrolling. */
export function StrokeSummary({
  setting,
}: {
  setting: StrokeSetting;
}): ReactElement {
  const {t} = useTranslation();
  const {listTipParts, formatSpeed} = useStrokeText();
  return (
    <Text weight="extraBold" align="center" maxScale={LIMITED_TEXT_SCALE}>
      {`${t('shot.tip.title')}: ${listTipParts(setting).join(', ')}\n`}
      {`${t('shot.speed.title')}: ${formatSpeed(setting.speedLevel)}`}
    </Text>
  );
}
