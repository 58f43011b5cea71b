import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTextScale} from 'theme/textScale';
import {spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

/** A title line and two lines of message at the normal text size. */
const HEIGHT = 84;

interface Props {
  title: string;
  message: string;
  isWarning?: boolean;
}

/** The current step. Its height is fixed, so that the photo never moves between taps. */
export function Instruction({title, message, isWarning}: Props): ReactElement {
  const textScale = Math.min(useTextScale(), LIMITED_TEXT_SCALE);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card
      variant={isWarning ? 'warning' : 'plain'}
      style={[styles.card, {height: HEIGHT * textScale ** 2}]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text
          variant="label"
          weight="extraBold"
          role="heading"
          align="center"
          tone={isWarning ? 'warning' : 'primary'}
          maxScale={LIMITED_TEXT_SCALE}>
          {title}
        </Text>
        <Text
          tone={isWarning ? 'primary' : 'secondary'}
          align="center"
          maxScale={LIMITED_TEXT_SCALE}>
          {message}
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.xs},
});
