import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeWindow } from '../../services/api/schema';
import { ErrorText } from '../ErrorText';
import { TimestampField } from '../TimestampField';

interface WindowFieldsProps {
  value: TimeWindow;
  onChange: (value: TimeWindow) => void;
}

/** The times at which an assessment opens and closes. */
export function WindowFields({
  value: { opensAt, closesAt },
  onChange,
}: WindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TimestampField
        dateLabel={t('assessments.window.opensOn')}
        timeLabel={t('assessments.window.opensAt')}
        value={opensAt}
        onChange={timestamp => onChange({ opensAt: timestamp, closesAt })}
      />
      <TimestampField
        dateLabel={t('assessments.window.closesOn')}
        timeLabel={t('assessments.window.closesAt')}
        value={closesAt}
        onChange={timestamp => onChange({ opensAt, closesAt: timestamp })}
      />
      {Date.parse(closesAt) <= Date.parse(opensAt) && (
        <ErrorText message={t('assessments.errors.closes_before_opening')} />
      )}
    </>
  );
}
