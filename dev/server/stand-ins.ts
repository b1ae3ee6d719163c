import type { Adapters } from '@prumo/backend/services/context';
import { createCadesSigner } from '@prumo/backend/services/external/signer';
import { createSelfSignedKey } from './self-signed';

export const standInAdapters = (): Partial<Adapters> => ({
  signer: createCadesSigner(createSelfSignedKey()),
});
