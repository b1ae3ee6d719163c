import { downloadEmployeeData, downloadOwnData } from '@prumo/core/contracts/privacy/privacy';
import { route } from '../../http/route';
import { exportEmployeeData, exportOwnData } from '../../services/privacy/personal-data';

export const privacyRoutes = [
  route(downloadOwnData, ({ context, actor }) => exportOwnData(context, actor)),
  route(downloadEmployeeData, ({ context, actor, params }) =>
    exportEmployeeData(context, actor, params.id),
  ),
];
