/** Validates the address given at build time and removes its trailing slashes. */
export function parseApiBaseUrl(value: string | undefined): string {
  const url = value?.trim() ?? '';
  if (!/^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(url)) {
    throw new Error(`Invalid EXPO_PUBLIC_API_BASE_URL "${url}": expected an http(s) URL`);
  }
  return url.replace(/\/+$/, '');
}
