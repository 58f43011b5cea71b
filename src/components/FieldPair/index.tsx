import type {ReactElement} from 'react';
import {Row, Stack} from 'components/Stack';
import {useTextScale} from 'theme/textScale';
import {useIsTablet} from 'theme/windowSize';

interface Props {
  children: [ReactElement, ReactElement];
}

/** Two short fields side by side, or stacked when the text is enlarged on a phone. */
export function FieldPair({children: [first, second]}: Props): ReactElement {
  const isTablet = useIsTablet();
  if (useTextScale() > 1.15 && !isTablet) {
    return (
      <Stack>
        {first}
        {second}
      </Stack>
    );
  }
  return (
    <Row gap="sm" align="flex-start">
      <Stack isFlexible>{first}</Stack>
      <Stack isFlexible>{second}</Stack>
    </Row>
  );
}
