/** Keeps a query whose key or data is a credential out of the device's storage. */
export const SECRET_QUERY_OPTIONS = {
  persister: undefined,
  gcTime: 0,
  networkMode: 'always',
} as const;
