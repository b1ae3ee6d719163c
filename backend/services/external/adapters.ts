import type { Settings } from '../../settings';
import type { Adapters } from '../context';
import { openCertificateFile } from './certificate-file';
import { systemClock } from './clock';
import { createDiskFileStore } from './file-store';
import { createSmtpMailer } from './mailer';
import { createCadesSigner } from './signer';

/** The real adapters that the settings name. Only entry points call this. */
export const adaptersFor = (settings: Settings): Adapters => ({
  clock: systemClock,
  mailer: createSmtpMailer(settings),
  fileStore: createDiskFileStore(settings.FILES_DIR),
  signer: settings.CERTIFICATE_FILE
    ? createCadesSigner(
        openCertificateFile(settings.CERTIFICATE_FILE, settings.CERTIFICATE_PASSWORD),
      )
    : undefined,
});
