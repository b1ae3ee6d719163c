// First, so that the app's API client is made with its adapter.
import { connectTo } from './server';
import { navigationRef } from '@prumo/frontend/app/navigation-ref';
import '@prumo/frontend/index';
import { queryClientOf } from '@prumo/frontend/services/api/query-client';
import { currentSessionId } from '@prumo/frontend/services/api/session-keeper';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { press } from './phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

/** This preset's company on the real server, where it is 10:00 on Monday 5 April 2027. */
export const company = JSON.parse(process.env.BACKEND)[Platform.OS];

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** What the release's entry point registers, with its own devices. */
export function launch() {
  connectTo(company.origin);
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
}

export async function signInAs(role) {
  launch();
  await type('E-mail', company.emails[role]);
  await type('Password', company.password);
  await press('Sign in');
  await screen.findByLabelText('My account');
}

/** Shows a screen alone, and waits until nothing on it is loading. */
export async function open(name, params) {
  await act(async () => navigationRef.reset({ routes: [{ name, params }] }));
  await waitFor(() => {
    expect(queryClientOf(currentSessionId()).isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
}
