import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  type CameraOptions,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { DocumentKind, LocalFile, Pickers, PickResult } from '../types';

const DEFAULT_MIME_TYPE = 'application/octet-stream';

const DOCUMENT_TYPES: Record<DocumentKind, string> = {
  // Android's file providers disagree on the MIME type of a CSV file, so the server checks it.
  csv: types.allFiles,
  pdf: types.pdf,
  video: types.video,
  image: types.images,
};

function convertPickerResponse({
  assets,
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickResult {
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (errorCode) {
    throw new Error(`The image picker failed: ${errorMessage}`);
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    return { status: 'cancelled' };
  }
  const file = {
    uri: asset.uri,
    name: asset.fileName ?? 'media',
    mimeType: asset.type ?? DEFAULT_MIME_TYPE,
    sizeBytes: asset.fileSize ?? 0,
    durationSec: asset.duration,
  };
  return { status: 'picked', file };
}

/** On iOS, `launchCamera` shows a black view if access is denied. Android needs no permission. */
async function requestCameraAccess(): Promise<boolean> {
  return (
    Platform.OS !== 'ios' ||
    (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.BLOCKED
  );
}

/** Copies the file, because access to a provider's URI can end before the upload does. */
async function pickAndCopyDocument(kind: DocumentKind): Promise<LocalFile> {
  const [picked] = await pick({ type: DOCUMENT_TYPES[kind] });
  const name = picked.name ?? kind;
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    mimeType: picked.type ?? DEFAULT_MIME_TYPE,
    sizeBytes: picked.size ?? 0,
  };
}

export const nativePickers: Pickers = {
  async pickMedia(kind, source) {
    if (source === 'camera' && !(await requestCameraAccess())) {
      return { status: 'denied' };
    }
    const options: CameraOptions = {
      mediaType: kind === 'image' ? 'photo' : 'video',
      // iOS then converts HEIC and HEVC, which many Android tablets cannot decode.
      assetRepresentationMode: 'compatible',
      formatAsMp4: true,
    };
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    return convertPickerResponse(await launchPicker(options));
  },

  async pickDocument(kind) {
    try {
      return { status: 'picked', file: await pickAndCopyDocument(kind) };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
