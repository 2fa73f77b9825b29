import axios from 'axios';

import type { FileStorage, StoredFile } from '../../src/platform/types';

const CHUNK_SIZE_BYTES = 3 * 128 * 1024;

const objectUrls = new Map<string, string>();

/** The Cache API stands in for the file system: it survives a reload and works offline. */
function openCache(): Promise<Cache> {
  return caches.open('files');
}

async function listPaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => new URL(url).pathname.slice(1));
}

async function readFile(path: string): Promise<Response> {
  const response = await (await openCache()).match(`/${path}`);
  if (!response) {
    throw new Error(`No file at ${path}`);
  }
  return response;
}

async function writeFile(path: string, content: BodyInit): Promise<void> {
  const headers = { Date: new Date().toISOString() };
  objectUrls.delete(path);
  await (await openCache()).put(`/${path}`, new Response(content, { headers }));
}

async function describeFile(path: string): Promise<StoredFile> {
  const response = await readFile(path);
  const blob = await response.blob();
  const uri = objectUrls.get(path) ?? URL.createObjectURL(blob);
  objectUrls.set(path, uri);
  return {
    name: path.slice(path.lastIndexOf('/') + 1),
    uri,
    sizeBytes: blob.size,
    modifiedAtMs: Date.parse(response.headers.get('Date') ?? ''),
  };
}

export const browserFileStorage: FileStorage = {
  async downloadFile({ url, path, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await writeFile(path, data);
  },

  async listFiles(directory) {
    const paths = await listPaths();
    return Promise.all(
      paths.filter(path => path.startsWith(`${directory}/`)).map(describeFile),
    );
  },

  async readBase64Chunks(uri, onChunk) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
      onChunk(
        btoa(Array.from(chunk, byte => String.fromCharCode(byte)).join('')),
      );
    }
  },

  readText: async path => (await readFile(path)).text(),

  writeText: writeFile,

  async deletePath(deletedPath) {
    const cache = await openCache();
    for (const path of await listPaths()) {
      if (`${path}/`.startsWith(`${deletedPath}/`)) {
        await cache.delete(`/${path}`);
      }
    }
  },
};
