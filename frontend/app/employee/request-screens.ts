import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Requests: { status?: string } | undefined;
    /** `time` may list several, with commas. `forgot` is a time too, and also fills in the text. `draftId` reopens a request that the outbox holds as refused. */
    NewRequest:
      | {
          type?: string;
          date?: string;
          time?: string;
          forgot?: string;
          employeeId?: string;
          draftId?: string;
        }
      | undefined;
  }
}

// One chunk, so that whoever has seen the list can still open the form when the signal goes.
const requests = () => import('../../components/screens/requests/own-requests');

export const requestScreens: ScreenDefinition[] = [
  {
    name: 'Requests',
    path: 'requests',
    access: 'requests:file',
    component: onDemand(requests, 'RequestsScreen'),
  },
  {
    name: 'NewRequest',
    path: 'requests/new',
    parent: 'Requests',
    access: 'requests:file',
    component: onDemand(requests, 'NewRequestScreen'),
  },
];
