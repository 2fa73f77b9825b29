import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { MembershipName } from '../../services/api/schema';

/** Renders nothing for a class without `teachers`. */
export function TeachersSection({
  teachers,
}: {
  teachers: MembershipName[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (teachers.length === 0) {
    return null;
  }
  return (
    <Section title={t('study.teachers', { count: teachers.length })}>
      <ListCard>
        {teachers.map(({ id, displayName }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
          />
        ))}
      </ListCard>
    </Section>
  );
}
