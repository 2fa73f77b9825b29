import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView, StackScreen } from '../../components/Screen';
import type { ClassSummary } from '../../services/api/schema';

interface WhiteboardMessageProps {
  schoolClass: ClassSummary | undefined;
  children: ReactNode;
}

/** The whiteboard's screen while it has no page to show. */
export function WhiteboardMessage({
  schoolClass,
  children,
}: WhiteboardMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={schoolClass?.name ?? t('whiteboard.liveTitle')}
      subtitle={schoolClass && t('whiteboard.liveTitle')}
    >
      <ScreenScrollView isNarrow>{children}</ScreenScrollView>
    </StackScreen>
  );
}
