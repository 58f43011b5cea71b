import type {ReactElement, ReactNode} from 'react';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {colors} from 'theme/tokens';
import {styles} from './styles';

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
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card variant={isWarning ? 'warning' : 'plain'} style={styles.notice}>
      <Row gap="sm" style={styles.noticeText}>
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
