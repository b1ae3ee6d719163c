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

  async function request(method: string, key: string, body?: Buffer) {
    const response = await client.fetch(`${url}/${key}`, {
      method,
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const content = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`The file store answered ${response.status} to a ${method}`);
    return content;
  }

  return {
    put: async (key, content) => void (await request('PUT', key, content)),
    get: (key) => request('GET', key),
    remove: async (key) => void (await request('DELETE', key)),
  };
}
