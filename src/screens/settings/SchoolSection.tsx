import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getStableTone } from '../../theme';
import { SchoolSheet } from '../schools/SchoolSheet';
import { formatTimeZone } from '../schools/timeZones';

/** A school manager has no Schools tab, and edits their one school here. */
export function SchoolSection(): ReactElement {
  const { t } = useTranslation();
  const school = useActiveSchool();
  const sheet = useDisclosure();
  return (
    <Section title={t('schools.details')}>
      <ListCard>
        <ListRow
          leading={<Tile icon={School} tone={getStableTone(school.name)} />}
          title={school.name}
          subtitle={formatTimeZone(school.timezone)}
          onPress={sheet.open}
        />
      </ListCard>
      <SchoolSheet
        school={school}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Section>
  );
}
