import { TextInput, View } from 'react-native';

import type { DevicePlatform } from '../src/platform/types';
import { createFakeFileStorage } from './fakeFileStorage';

export function createFakePlatform() {
  return {
    config: { serverUrl: 'https://school.example' },
    pickers: {
      pickMedia: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      pickDocument: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
    files: {
      uploadFile: jest.fn(),
      shareDownload: jest.fn().mockResolvedValue({ status: 200, body: '' }),
    },
    links: { subscribe: jest.fn().mockReturnValue(jest.fn()) },
    storage: createFakeFileStorage(),
    crashReporter: { setUser: jest.fn(), reportError: jest.fn() },
    setColorScheme: jest.fn(),
    DatePicker: ({ isVisible, onConfirm }) =>
      isVisible && (
        <TextInput aria-label="Date picker" onChangeText={onConfirm} />
      ),
    PdfFrame: ({ title }) => <View aria-label={title} />,
    KeepAwake: () => <View testID="keep-awake" />,
  } satisfies DevicePlatform;
}
