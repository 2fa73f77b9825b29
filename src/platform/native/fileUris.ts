const FILE_SCHEME = 'file://';

/** blob-util takes a file path or a content URI, but not a file URI. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}
