import type { LucideIcon } from 'lucide-react-native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/ErrorBanner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../../components/Sheet';
import { Tile } from '../../../components/Tile';
import { useOpenPoll } from '../../../hooks/queries/usePolls';
import type { PollKind } from '../../../services/api/schema';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import type { Tone } from '../../../theme';

const POLL_KINDS: { kind: PollKind; icon: LucideIcon; tone: Tone }[] = [
  { kind: 'letters', icon: ListChecks, tone: 'indigo' },
  { kind: 'yesNo', icon: ThumbsUp, tone: 'teal' },
  { kind: 'understanding', icon: Lightbulb, tone: 'amber' },
];

interface NewPollSheetProps extends SheetControlProps {
  writer: WhiteboardWriter;
}

export function NewPollSheet({
  writer,
  ...sheetProps
}: NewPollSheetProps): ReactElement {
  const { t } = useTranslation();
  const opening = useOpenPoll(writer);
  return (
    <Sheet
      {...sheetProps}
      title={t('whiteboard.poll.title')}
      subtitle={t('whiteboard.poll.hint')}
    >
      <ErrorBanner error={opening.error} />
      <ListCard>
        {POLL_KINDS.map(({ kind, icon, tone }) => (
          <ListRow
            key={kind}
            leading={<Tile icon={icon} tone={tone} />}
            title={t(`whiteboard.poll.kinds.${kind}`)}
            subtitle={t(`whiteboard.poll.kindHints.${kind}`)}
            disabled={opening.isPending}
            onPress={() =>
              opening.mutate(kind, { onSuccess: sheetProps.onClose })
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
