import axios from 'axios';

import type { FileTransfers } from '../../src/platform/types';

export const browserFileTransfers: FileTransfers = {
  async uploadFile({ url, headers, file, fields, signal, onProgress }) {
    const content = await (await fetch(file.uri)).blob();
    const { status, data } = await axios.postForm<string>(
      url,
      { ...fields, file: new File([content], file.name) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress?.(loaded),
      },
    );
    return { status, body: data };
  },

  /** The browser's download stands in for the share sheet. */
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      return { status: response.status, body: await response.text() };
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    return { status: response.status, body: '' };
  },
};
