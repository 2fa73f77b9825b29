import { createContext, use, useEffect, useRef, useState } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Stands for a view controller, which presents one modal at a time. */
const PresenterContext = createContext(new Set<string>());

/** Follows iOS in refusing a second sibling, and in calling `onDismiss`, which Android does not. */
export function FakeModal({ visible, onDismiss, ...props }: ModalProps) {
  const presentedSiblings = use(PresenterContext);
  const [presentedChildren] = useState(() => new Set<string>());
  const isPresented = visible && Platform.OS === 'ios';
  const wasPresented = useRef(false);
  const label = props['aria-label'];

  useEffect(() => {
    if (!isPresented) {
      return;
    }
    if (presentedSiblings.size > 0) {
      throw new Error(
        `iOS cannot present the modal "${label}" beside "${[...presentedSiblings]}"`,
      );
    }
    presentedSiblings.add(label);
    return () => void presentedSiblings.delete(label);
  }, [isPresented, label, presentedSiblings]);

  useEffect(() => {
    if (wasPresented.current && !isPresented) {
      onDismiss?.();
    }
    wasPresented.current = isPresented;
  });

  return (
    visible && (
      <PresenterContext value={presentedChildren}>
        <View {...props} role="dialog" />
      </PresenterContext>
    )
  );
}
