/**
 * A photo or document as the outbox keeps it. It is text because expo-sqlite's web worker copies
 * its whole memory to hand over one blob.
 */
export interface FileContent {
  base64: string;
  contentType: string;
}

export const dataUrlOf = ({ base64, contentType }: FileContent) =>
  `data:${contentType};base64,${base64}`;
