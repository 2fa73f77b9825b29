import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { IconButton } from '../IconButton';
import { TitleBlock } from '../TitleBlock';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { renderInScrollView } from './ScreenScrollView';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Shown in the header on a tablet, and at the bottom, in reach of the thumb, on a phone. */
  mainAction?: ReactNode;
  /** Controls that stay below the title, such as tabs or a search field. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The layout of a screen that is pushed over the tabs. */
export function StackScreen({
  title,
  subtitle,
  actions,
  mainAction,
  toolbar,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(mainAction) && !isTablet;

  const header = (
    <>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <TitleBlock title={title} subtitle={subtitle} />
    </>
  );

  return (
    <>
      <ScreenFrame
        header={header}
        actions={
          <>
            {actions}
            {isTablet && mainAction}
          </>
        }
        toolbar={toolbar}
        bottomInset={hasFooter ? 0 : insets.bottom}
      >
        {children}
      </ScreenFrame>
      {hasFooter && <ScreenFooter>{mainAction}</ScreenFooter>}
    </>
  );
}

/** Returns the `renderFallback` of a `QueryBoundary` whose content is a whole screen. */
export function createScreenFallback(
  title: string,
): (content: ReactNode) => ReactElement {
  return content => (
    <StackScreen title={title}>{renderInScrollView(content)}</StackScreen>
  );
}
