import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { AssessmentOverview } from '../../../services/api/schema';

/** Says why an attempt cannot start, or that closing time would cut it short. */
export function AvailabilityNotice({
  overview,
}: {
  overview: AssessmentOverview;
}): ReactElement | null {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const isOnline = useIsOnline();
  const { availability, opensAt, closesAt, serverTime, timeLimitMin } =
    overview;
  const minutesUntilClosing = dates.parse(closesAt).diff(serverTime, 'minutes');
  if (overview.attempts.some(({ status }) => status === 'inProgress')) {
    return null;
  }
  if (availability !== 'open') {
    const time = opensAt && dates.formatDateTime(opensAt);
    return (
      <Banner
        tone="indigo"
        icon={Info}
        message={t(`assessments.availability.${availability}`, { time })}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="indigo"
        icon={Info}
        message={t('assessments.start.needsConnection')}
      />
    );
  }
  if (timeLimitMin !== null && minutesUntilClosing < timeLimitMin) {
    return (
      <Banner
        tone="amber"
        message={t('assessments.start.cutShort', {
          time: dates.formatDateTime(closesAt),
        })}
      />
    );
  }
  return null;
}
