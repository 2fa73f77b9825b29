import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { sizes, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  /** The name of the record that the actions apply to. */
  title: string;
  /** Falsy items are skipped, which allows `condition && action`. */
  actions: (MenuAction | false)[];
  variant?: 'outlined' | 'plain';
}

/** A "more" button that opens a sheet of actions. */
export function ActionMenu({
  title,
  actions,
  variant = 'plain',
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const sheet = useDisclosure();
  const selectedAction = useRef<MenuAction>(null);

  function runSelectedAction(): void {
    selectedAction.current?.onPress();
    selectedAction.current = null;
  }

  // An action may open another modal, which iOS can present only after this one is dismissed.
  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    sheet.close();
    if (Platform.OS === 'android') {
      runSelectedAction();
    }
  }

  return (
    <>
      <IconButton
        variant={variant}
        icon={EllipsisVertical}
        label={t('common.moreActions', { title })}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onDismiss={runSelectedAction}
        title={title}
      >
        <View>
          {actions
            .filter(action => action !== false)
            .map(action => (
              <ListRow
                key={action.label}
                title={action.label}
                titleTone={action.isDestructive ? 'red' : undefined}
                leading={
                  <action.icon
                    size={sizes.icon}
                    color={
                      action.isDestructive ? tones.red.foreground : colors.text
                    }
                  />
                }
                hasChevron={false}
                onPress={() => selectAction(action)}
              />
            ))}
        </View>
      </Sheet>
    </>
  );
}
