import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../Button';
import { IconButton } from '../IconButton';

interface AdaptiveButtonProps extends Omit<ButtonProps, 'variant' | 'style'> {
  icon: LucideIcon;
  isLabelVisible: boolean;
}

/** A secondary action of a header, which shrinks to its icon in a narrow window. */
export function AdaptiveButton({
  isLabelVisible,
  isBusy,
  ...props
}: AdaptiveButtonProps): ReactElement {
  return isLabelVisible ? (
    <Button {...props} variant="secondary" isBusy={isBusy} />
  ) : (
    <IconButton {...props} isDisabled={props.isDisabled || isBusy} />
  );
}
