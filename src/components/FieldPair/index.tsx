import type {ReactElement} from 'react';
import {Row, Stack} from 'components/Stack';
import {useTextScale} from 'theme/textScale';

interface Props {
  children: [ReactElement, ReactElement];
}

/** Two short fields side by side, or stacked when the text is enlarged. */
export function FieldPair({children: [first, second]}: Props): ReactElement {
  if (useTextScale() > 1.15) {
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
