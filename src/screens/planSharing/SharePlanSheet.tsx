import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SearchField } from '../../components/SearchField';
import {
  usePlanShares,
  useUpdateSharing,
} from '../../hooks/queries/usePlanShares';
import { useSearchText } from '../../hooks/useSearchText';
import type { PlanShareChange, PlanSummary } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { ColleagueList } from './ColleagueList';
import { LibrarySwitch } from './LibrarySwitch';

interface SharePlanSheetProps {
  plan: PlanSummary;
  onClose: () => void;
}

/** Mount it to open it, so that each use starts without unsaved changes. */
export function SharePlanSheet({
  plan,
  onClose,
}: SharePlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const sharesQuery = usePlanShares(plan.id);
  const update = useUpdateSharing(plan.id);
  const { search, fieldProps } = useSearchText();
  const [changes, setChanges] = useState<PlanShareChange[]>([]);
  const [isInLibrary, setIsInLibrary] = useState<boolean>();
  const hasChanges = changes.length > 0 || isInLibrary !== undefined;
  const isLibrarySelected = isInLibrary ?? plan.isInLibrary;
  const isShared = plan.isInLibrary || Boolean(sharesQuery.data?.items.length);

  function recordChange(change: PlanShareChange): void {
    setChanges([...changes.filter(({ toId }) => toId !== change.toId), change]);
  }

  function saveChanges(): void {
    update.mutate(
      { changes, isInLibrary },
      {
        onSuccess: () => {
          showToast(t('plans.sharing.updated'));
          onClose();
        },
      },
    );
  }

  const librarySwitch =
    plan.status === 'published' && search === '' ? (
      <LibrarySwitch isOn={isLibrarySelected} onChange={setIsInLibrary} />
    ) : null;

  return (
    <FormSheet
      isOpen
      isScrollable={false}
      onClose={onClose}
      title={t('plans.sharing.title')}
      subtitle={plan.title}
      mutation={update}
      submitLabel={t(isShared ? 'common.save' : 'plans.sharing.share')}
      isDirty={hasChanges}
      isSubmitDisabled={!hasChanges}
      onSubmit={saveChanges}
    >
      <SearchField label={t('plans.sharing.search')} {...fieldProps} />
      <QueryBoundary isCompact query={sharesQuery}>
        {({ items }) => (
          <ColleagueList
            search={search}
            shares={items}
            changes={changes}
            isInLibrary={isLibrarySelected}
            header={librarySwitch}
            onChange={recordChange}
          />
        )}
      </QueryBoundary>
    </FormSheet>
  );
}
