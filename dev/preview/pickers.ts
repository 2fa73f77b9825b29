import type {
  DocumentKind,
  Pickers,
  PickResult,
} from '../../src/platform/types';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  csv: '',
  pdf: 'application/pdf',
  video: 'video/*',
  image: 'image/*',
};

function openFileDialog(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function readVideoDuration(src: string): Promise<number | undefined> {
  return new Promise(resolve => {
    const video = Object.assign(document.createElement('video'), {
      src,
      preload: 'metadata',
    });
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(undefined);
  });
}

async function pickFile(kind: DocumentKind): Promise<PickResult> {
  const file = await openFileDialog(ACCEPTED_TYPES[kind]);
  if (!file) {
    return { status: 'cancelled' };
  }
  const uri = URL.createObjectURL(file);
  const durationSec =
    kind === 'video' ? await readVideoDuration(uri) : undefined;
  return {
    status: 'picked',
    file: {
      uri,
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
      durationSec,
    },
  };
}

export const browserPickers: Pickers = {
  pickMedia: pickFile,
  pickDocument: pickFile,
};
