import type {ReactElement, ReactNode} from 'react';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTextScale} from 'theme/textScale';
import {colors} from 'theme/tokens';
import {styles} from './styles';

const MIN_TEXT_WIDTH = 170;

interface Props {
  icon: IconName;
  isWarning?: boolean;
  title: string;
  message: string;
  /** Compact buttons, which wrap below the text when they do not fit. */
  children?: ReactNode;
}

export function Notice({
  icon,
  isWarning,
  title,
  message,
  children,
}: Props): ReactElement {
  const textScale = useTextScale();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card variant={isWarning ? 'warning' : 'plain'} style={styles.notice}>
      <Row
        gap="sm"
        style={[styles.noticeText, {flexBasis: MIN_TEXT_WIDTH * textScale}]}>
        <Icon name={icon} color={isWarning ? colors.warning : colors.info} />
        <Stack gap="none" isFlexible>
          <Text weight="extraBold">{title}</Text>
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
