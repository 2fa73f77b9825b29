import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportExport } from '../../hooks/queries/useReports';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { Route, UrlOptions } from '../../services/api/operations';
import type { DateRange } from '../../services/api/schema';
import { AdaptiveButton } from '../AdaptiveButton';
import { IconButton } from '../IconButton';
import { formatDateRange } from './reportFormats';

/** A file name has at most 255 bytes, and a Devanagari character takes three. */
const MAX_SCOPE_NAME_LENGTH = 32;

interface ExportButtonProps<R extends Route<'get'>> {
  route: R;
  options: UrlOptions<'get', R>;
  /** The file is named after `scopeName`, `tableName` and `dateRange`. */
  scopeName: string;
  tableName: string;
  dateRange: DateRange;
  /** A plain icon for a card's title row. The default suits a screen's header. */
  isInCard?: boolean;
}

/** Opens the share sheet with a table as a CSV file. */
export function ExportButton<R extends Route<'get'>>({
  route,
  options,
  scopeName,
  tableName,
  dateRange,
  isInCard = false,
}: ExportButtonProps<R>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const dates = useDateFormatter();
  const shortScopeName = Array.from(scopeName)
    .slice(0, MAX_SCOPE_NAME_LENGTH)
    .join('');
  const fileName = `${shortScopeName} - ${tableName} - ${formatDateRange(dates, dateRange)}.csv`;
  const download = useReportExport(route, { ...options, fileName });

  return isInCard ? (
    <IconButton
      variant="plain"
      icon={Share}
      label={t('reports.exportTable', { tableName })}
      isDisabled={download.isPending}
      onPress={download.mutate}
    />
  ) : (
    <AdaptiveButton
      icon={Share}
      label={t('reports.export')}
      isLabelVisible={isTablet}
      isBusy={download.isPending}
      onPress={download.mutate}
    />
  );
}
