import type { ConfigContext } from 'expo/config';

/** A device app has no page origin to fall back on, so a build without the API's address could never sign in. */
export default function checkConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.EAS_BUILD && !/^https:\/\/.*[^/]$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address with no trailing slash, but is "${apiUrl}"`,
    );
  }
  return config;
}
