// Gradle and Xcode run this before they make a release bundle. Both systems refuse cleartext traffic in a release.
import { parseApiBaseUrl } from '../src/platform/apiBaseUrl';

const apiBaseUrl = parseApiBaseUrl(process.env.EXPO_PUBLIC_API_BASE_URL);
if (!apiBaseUrl.startsWith('https://')) {
  throw new Error(`Invalid EXPO_PUBLIC_API_BASE_URL "${apiBaseUrl}": a release build needs an https URL`);
}
