import Config from 'react-native-config';

/** Returns API_URL, which the native build reads from apps/mobile/.env, without a trailing slash. */
export function readApiUrl(): string {
  const apiUrl = Config.API_URL ?? '';
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `API_URL in apps/mobile/.env must be an http or https URL; received "${apiUrl}". Set it and rebuild the app.`,
    );
  }
  return apiUrl.replace(/\/$/, '');
}
