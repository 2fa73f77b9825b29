import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DrawingPreview } from '../../components/DrawingView/DrawingPreview';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Field } from '../../components/Field';
import { Grid } from '../../components/Grid';
import { PageThumbnail } from '../../components/PageThumbnail';
import { useCreateSnapshot } from '../../hooks/queries/useSnapshots';
import { useWhiteboardPages } from '../../hooks/queries/useWhiteboards';
import type {
  SnapshotDetail,
  WhiteboardSummary,
} from '../../services/api/schema';
import { whiteboardSizes } from '../../theme/whiteboard';
import { PastSessionList } from '../whiteboard/replay/PastSessionList';
import type { ActivityFieldProps } from './types';

/** Picks a past session, then one of its pages. */
export function SnapshotField({
  activity,
  onChange,
}: ActivityFieldProps): ReactElement {
  const { t } = useTranslation();
  const [session, setSession] = useState<WhiteboardSummary>();
  const [isReplacing, setIsReplacing] = useState(false);

  function attachSnapshot(snapshot: SnapshotDetail): void {
    onChange({
      snapshot,
      title: activity.title || session?.title || t('whiteboard.title'),
    });
    setIsReplacing(false);
  }

  if (activity.snapshot && !isReplacing) {
    return (
      <>
        <DrawingPreview drawing={activity.snapshot} />
        <Button
          variant="secondary"
          label={t('whiteboard.snapshot.replace')}
          onPress={() => setIsReplacing(true)}
        />
      </>
    );
  }
  if (!session) {
    return (
      <Field label={t('whiteboard.snapshot.chooseSession')}>
        <PastSessionList onSelect={setSession} />
      </Field>
    );
  }
  return (
    <Field label={t('whiteboard.snapshot.choosePage')}>
      <PageChoice session={session} onChoose={attachSnapshot} />
      <Button
        variant="secondary"
        label={t('whiteboard.snapshot.otherSessions')}
        onPress={() => setSession(undefined)}
      />
    </Field>
  );
}

interface PageChoiceProps {
  session: WhiteboardSummary;
  onChoose: (snapshot: SnapshotDetail) => void;
}

function PageChoice({ session, onChoose }: PageChoiceProps): ReactElement {
  const pageQueries = useWhiteboardPages(session);
  const creation = useCreateSnapshot();
  return (
    <>
      <Grid minColumnWidth={whiteboardSizes.thumbnailWidth}>
        {pageQueries.map(({ data: page }, index) => (
          <PageThumbnail
            key={index}
            page={page}
            index={index}
            isSelected={creation.isPending && creation.variables === page}
            onPress={() =>
              page && creation.mutate(page, { onSuccess: onChoose })
            }
          />
        ))}
      </Grid>
      <ErrorBanner
        error={creation.error ?? pageQueries.find(query => query.error)?.error}
      />
    </>
  );
}
