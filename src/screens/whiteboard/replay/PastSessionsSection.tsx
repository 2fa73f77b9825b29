import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { PastSessionList } from './PastSessionList';

export function PastSessionsSection({
  classId,
}: {
  classId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('whiteboard.past.title')}>
      <PastSessionList
        classId={classId}
        onSelect={session =>
          navigation.navigate('WhiteboardReplay', { sessionId: session.id })
        }
      />
    </Section>
  );
}
