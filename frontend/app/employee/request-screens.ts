import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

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

export const requestScreens: ScreenDefinition[] = [
  {
    name: 'Requests',
    path: 'requests',
    access: 'requests:file',
    component: screenOnDemand('RequestsScreen'),
  },
  {
    name: 'NewRequest',
    path: 'requests/new',
    parent: 'Requests',
    access: 'requests:file',
    component: screenOnDemand('NewRequestScreen'),
  },
];
