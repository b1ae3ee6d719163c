import { AwsClient } from 'aws4fetch';
import type { FileStore } from './file-store';

interface Bucket {
  /** With the bucket in its path: `https://s3.example.com/prumo`. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUT_MS = 30_000;

/** A private bucket of any S3-compatible server. Browsers never reach it: our own links serve its files. */
export function createS3FileStore({ url, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  const send = (method: string, key: string, body?: Buffer) =>
    client.fetch(`${url}/${key}`, { method, body, signal: AbortSignal.timeout(TIMEOUT_MS) });

  async function request(method: string, key: string, body?: Buffer) {
    const response = await send(method, key, body);
    const content = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`The file store answered ${response.status} to a ${method}`);
    return content;
  }

  return {
    put: async (key, content) => void (await request('PUT', key, content)),
    get: (key) => request('GET', key),
    async has(key) {
      const { ok, status } = await send('HEAD', key);
      // A key that may not list the bucket gets 403 for what is not there.
      if (ok || status === 403 || status === 404) return ok;
      throw new Error(`The file store answered ${status} to a HEAD`);
    },
    remove: async (key) => void (await request('DELETE', key)),
  };
}
