import type { ConfigContext } from 'expo/config';

/** A phone build is made for one server. The web app needs no address: its server serves it. */
export default ({ config }: ConfigContext) => ({
  ...config,
  extra: { serverUrl: process.env.PUBLIC_URL as string | undefined },
});
