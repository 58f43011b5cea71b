import type {ReactElement} from 'react';
import {Form} from 'react-final-form';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {FormTextField} from 'components/TextField';
import {
  convertDiamondsToMetres,
  convertMetresToDiamonds,
  type Point,
} from 'domain/table/coordinates';
import {resolveDrop} from 'domain/table/dropBall';
import {convertFromView, convertToView} from 'domain/table/tableView';
import {parseDecimal} from 'i18n/parseDecimal';
import {useFormatter} from 'i18n/useFormatter';
import {BALL_ROLES} from 'i18n/usePathText';
import {useTranslation} from 'i18n/useTranslation';
import {useValidators} from 'i18n/useValidators';
import type {BallPlacement} from './useBallPlacement';

type Values = {left?: string; bottom?: string};

interface Props {
  placement: BallPlacement;
  onDismiss(): void;
}

/** Places the selected ball by typed diamonds, which also serves screen readers. */
export function CoordinatesSheet({placement, onDismiss}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {validateNumber} = useValidators();
  const {balls, view, selectedIndex} = placement;
  const {x, y} = convertMetresToDiamonds(
    convertToView(balls[selectedIndex], view),
  );

  function parsePoint({left = '', bottom = ''}: Values): Point {
    const diamonds = {
      x: parseDecimal(left) ?? NaN,
      y: parseDecimal(bottom) ?? NaN,
    };
    return convertFromView(convertDiamondsToMetres(diamonds), view);
  }

  function validateValues(values: Values): Values {
    const errors = {
      left: validateNumber(values.left, {min: 0, max: 4}),
      bottom: validateNumber(values.bottom, {min: 0, max: 8}),
    };
    if (errors.left || errors.bottom) {
      return errors;
    }
    const {problem} = resolveDrop(balls, selectedIndex, parsePoint(values));
    return {bottom: problem ? t(`solve.blocked.${problem}`) : undefined};
  }

  return (
    <Form<Values>
      initialValues={{left: formatNumber(x, 2), bottom: formatNumber(y, 2)}}
      validate={validateValues}
      onSubmit={values => {
        placement.placeSelectedBall(parsePoint(values));
        onDismiss();
      }}>
      {({handleSubmit}) => (
        <Sheet
          title={t(`shot.balls.${BALL_ROLES[selectedIndex]}`)}
          onDismiss={onDismiss}
          footer={
            <Button
              label={t('solve.coordinates.submit')}
              onPress={handleSubmit}
            />
          }>
          {(['left', 'bottom'] as const).map(name => (
            <FormTextField
              key={name}
              name={name}
              label={t(`solve.coordinates.${name}`)}
              inputMode="decimal"
              selectTextOnFocus
            />
          ))}
        </Sheet>
      )}
    </Form>
  );
}
