import type { Settings } from '../../settings';
import type { Adapters } from '../context';
import { openCertificateFile } from './certificate-file';
import { systemClock } from './clock';
import { createDiskFileStore } from './file-store';
import { createSmtpMailer } from './mailer';
import { createS3FileStore } from './s3-file-store';
import { createCadesSigner } from './signer';

/** The real adapters that the settings name. Only entry points call this. */
export const adaptersFor = (settings: Settings): Adapters => ({
  clock: systemClock,
  mailer: createSmtpMailer(settings),
  fileStore: settings.S3_URL
    ? createS3FileStore({
        url: settings.S3_URL,
        region: settings.S3_REGION,
        accessKeyId: settings.S3_ACCESS_KEY,
        secretAccessKey: settings.S3_SECRET_KEY,
      })
    : createDiskFileStore(settings.FILES_DIR),
  signer: settings.CERTIFICATE_FILE
    ? createCadesSigner(
        openCertificateFile(settings.CERTIFICATE_FILE, settings.CERTIFICATE_PASSWORD),
      )
    : undefined,
});
