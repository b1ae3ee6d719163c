/** HMAC-SHA-256 under the company's badge key, in hex. */
export type Hasher = (input: string) => Promise<string>;

/** Keeps the badge key away from the database that holds the hashes. */
export interface KeyVault {
  load(): Promise<Hasher | null>;
  save(key: string): Promise<Hasher>;
  clear(): Promise<void>;
}
