import type { ModalProps } from 'react-native';

/** Without `supportedOrientations`, an iPhone rotates to portrait to present a modal. */
export const MODAL_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];
