import { downloadFile, uploadFile } from '@prumo/core/contracts/files/files';
import { route } from '../../http/route';
import { readSignedFile } from '../../services/files/signed-urls';
import { storeFile } from '../../services/files/upload';

export const fileRoutes = [
  route(uploadFile, ({ context, actor, query, upload }) =>
    storeFile(context, actor, query, upload.content),
  ),
  route(downloadFile, ({ context, params, query }) => readSignedFile(context, params.id, query)),
];
