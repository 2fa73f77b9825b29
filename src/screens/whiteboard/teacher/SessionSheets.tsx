import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Sheet } from '../../../components/Sheet';
import type { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { NewPollSheet } from '../polls/NewPollSheet';
import { PresenceNames } from './PresenceNames';
import { SaveToPlanSheet } from './SaveToPlanSheet';

export type SessionSheetName = 'presence' | 'poll' | 'save';

interface SessionSheetsProps {
  writer: WhiteboardWriter;
  openSheetName: SessionSheetName | undefined;
  onClose: () => void;
}

/** The sheets of `SessionActions`, which is mounted again when a phone rotates. */
export function SessionSheets({
  writer,
  openSheetName,
  onClose,
}: SessionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const presence = useStore(writer.store, state => state.presence);
  return (
    <>
      {openSheetName === 'save' && (
        <SaveToPlanSheet writer={writer} onClose={onClose} />
      )}
      <Sheet
        isOpen={openSheetName === 'presence'}
        onClose={onClose}
        title={t('whiteboard.presence.title')}
        subtitle={
          presence
            ? t('whiteboard.presence.connectedCount', { ...presence })
            : undefined
        }
      >
        <PresenceNames sessionId={writer.session.id} />
      </Sheet>
      <NewPollSheet
        isOpen={openSheetName === 'poll'}
        onClose={onClose}
        writer={writer}
      />
    </>
  );
}
