import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';

import { nativePickers } from './pickers';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

it('converts a library asset to a local file', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///a.mp4',
        fileName: 'a.mp4',
        type: 'video/mp4',
        fileSize: 5,
        duration: 9,
      },
    ],
  });

  expect(await nativePickers.pickMedia('video', 'library')).toEqual({
    status: 'picked',
    file: {
      uri: 'file:///a.mp4',
      name: 'a.mp4',
      mimeType: 'video/mp4',
      sizeBytes: 5,
      durationSec: 9,
    },
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('converts the camera response %j to %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await nativePickers.pickMedia('image', 'camera')).toEqual({ status });
});

it('reports blocked camera access on iOS only', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await nativePickers.pickMedia('image', 'camera')).toEqual({
    status: Platform.select({ ios: 'denied', android: 'cancelled' }),
  });
});

it('returns the local copy of a picked document', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'a.pdf', type: 'application/pdf', size: 5 },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/a.pdf' },
  ]);

  expect(await nativePickers.pickDocument('pdf')).toMatchObject({
    file: { uri: 'file:///cache/a.pdf' },
  });
});

it('reports a cancelled document picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativePickers.pickDocument('pdf')).toEqual({
    status: 'cancelled',
  });
});
