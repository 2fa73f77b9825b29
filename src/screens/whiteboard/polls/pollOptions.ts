import i18next from 'i18next';

import type { PollKind } from '../../../services/api/schema';
import type { Tone } from '../../../theme';

interface PollOption {
  label: string;
  tone: Tone;
}

export function listPollOptions(kind: PollKind): PollOption[] {
  switch (kind) {
    case 'letters':
      return ['A', 'B', 'C', 'D'].map(label => ({ label, tone: 'indigo' }));
    case 'yesNo':
      return [
        { label: i18next.t('whiteboard.poll.options.yes'), tone: 'teal' },
        { label: i18next.t('whiteboard.poll.options.no'), tone: 'coral' },
      ];
    case 'understanding':
      return [
        { label: i18next.t('whiteboard.poll.options.gotIt'), tone: 'green' },
        { label: i18next.t('whiteboard.poll.options.notYet'), tone: 'amber' },
      ];
  }
}
