import House from 'lucide-react-native/icons/house';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityPhase } from '../../services/api/schema';
import { Badge } from '../Badge';

export const PHASE_ICONS = { home: House, class: Presentation };

export function PhaseBadge({ phase }: { phase: ActivityPhase }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      icon={PHASE_ICONS[phase]}
      tone={phase === 'home' ? 'amber' : 'indigo'}
      label={t(`common.phases.${phase}`)}
    />
  );
}
