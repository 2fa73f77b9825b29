import BlobUtil from 'react-native-blob-util';

/** On Android, `unlink` rejects if `absolutePath` does not exist. */
export async function deletePathIfExists(absolutePath: string): Promise<void> {
  if (await BlobUtil.fs.exists(absolutePath)) {
    await BlobUtil.fs.unlink(absolutePath);
  }
}
