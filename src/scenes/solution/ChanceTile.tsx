import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {GOOD_PROBABILITY} from 'components/StatusBadge';
import {Tile, TileNumber} from 'components/StrokeTiles/Tile';
import type {Solution} from 'domain/solver/types';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';

export function ChanceTile({solution}: {solution: Solution}): ReactElement {
  const {t} = useTranslation();
  const {formatChance, formatMargin} = useSystemText();
  const {status, successProbability} = solution;
  if (status !== 'scores') {
    return (
      <Tile
        title={t('solution.chance')}
        lines={[t(`solution.statuses.${status}`)]}>
        <Icon name="alert-outline" size={32} color={colors.warning} />
      </Tile>
    );
  }
  const chance = formatChance(successProbability);
  return (
    <Tile
      title={t('solution.chance')}
      valueText={chance}
      lines={[]}
      note={t('solution.margin', {margin: formatMargin(solution)})}>
      <TileNumber
        tone={successProbability >= GOOD_PROBABILITY ? 'success' : 'primary'}
        text={chance}
      />
    </Tile>
  );
}
