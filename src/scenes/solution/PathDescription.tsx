import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n/useTranslation';

/** Shows a path as text, and announces it to screen readers. */
export function PathDescription({
  sentences,
}: {
  sentences: string[];
}): ReactElement {
  const {t} = useTranslation();
  const text = sentences.join('\n');
  useAnnouncement(text);
  return (
    <Card title={t('solution.pathTitle')}>
      <Text>{text}</Text>
    </Card>
  );
}
