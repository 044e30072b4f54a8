/** Validates the release's server address, and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const url = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https:\/\/[^\s/]\S*$/i.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got ${JSON.stringify(value)}`);
  }
  return url;
}
