import { URI } from 'otpauth';

/** What an authenticator app that has scanned `uri` shows at that instant. */
export const authenticatorCode = (uri: string, timestamp: number) =>
  URI.parse(uri).generate({ timestamp });
