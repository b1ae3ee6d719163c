export type TagReaderState = 'absent' | 'off' | 'on';

export interface TagListener {
  /** Shown on the system's sheet, where there is one. */
  prompt: string;
  onTag(tagId: string): void;
  signal: AbortSignal;
}

export interface TagReader {
  /** False on iPhones, which read one tag at a time under a sheet that covers the app. */
  handsFree: boolean;
  state(): Promise<TagReaderState>;
  /** Resolves when the signal aborts or, unless hands-free, when the sheet closes. */
  listen(listener: TagListener): Promise<void>;
}
