import type { FileStorage } from '../src/platform/types';
import { buildMedia } from './builders/plans';

/** An in-memory file system. A download has the size of `buildMedia()`. */
export function createFakeFileStorage() {
  const files = new Map<string, { sizeBytes: number; text?: string }>();
  const storage = {
    downloadFile: jest.fn(async ({ path }) => {
      files.set(path, { sizeBytes: buildMedia().sizeBytes });
    }),
    listFiles: async directory =>
      [...files]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, { sizeBytes }], index) => ({
          name: path.split('/').at(-1),
          uri: `file:///${path}`,
          sizeBytes,
          modifiedAtMs: index,
        })),
    readBase64Chunks: async (_uri, onChunk) => onChunk('JVBERg=='),
    readText: async path => files.get(path).text,
    writeText: async (path, text) => {
      files.set(path, { sizeBytes: text.length, text });
    },
    deletePath: async deletedPath => {
      for (const path of files.keys()) {
        if (`${path}/`.startsWith(`${deletedPath}/`)) {
          files.delete(path);
        }
      }
    },
  } satisfies FileStorage;
  return { ...storage, listPaths: () => [...files.keys()] };
}
