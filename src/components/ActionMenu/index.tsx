import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { useMenuSheet } from '../Sheet/useMenuSheet';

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
  const sheet = useMenuSheet();

  return (
    <>
      <IconButton
        variant={variant}
        icon={EllipsisVertical}
        label={t('common.moreActions', { title })}
        onPress={sheet.open}
      />
      <Sheet {...sheet.sheetProps} title={title}>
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
                onPress={() => sheet.closeAndRun(action.onPress)}
              />
            ))}
        </View>
      </Sheet>
    </>
  );
}
