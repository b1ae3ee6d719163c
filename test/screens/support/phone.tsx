// First, so that the app's API client is made with its adapter.
import { freshServer } from './server';
import { App } from '@prumo/frontend/app/App';
import { signOut, startSession } from '@prumo/frontend/services/api/session-keeper';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { useImperativeHandle } from 'react';

// Query caches are swept after minutes, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

afterEach(() => act(async () => signOut()));

export const takePhoto = jest.fn(async () => ({ base64: '/9j/4AAQ', contentType: 'image/jpeg' }));

function Preview({ ref }) {
  useImperativeHandle(ref, () => ({ takePhoto }));
  return null;
}

const answering = (permission) => ({
  permission: async () => permission,
  requestPermission: jest.fn(async () => permission),
});

export const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

/** The whole app on Ana's phone, signed in to an in-memory server at 08:00 on a Monday. */
export async function openApp({
  parameters = {},
  location = 'granted',
  camera = 'granted',
  metresNorth = 0,
  isPrecise = true,
} = {}) {
  const server = freshServer();
  server.clock.moveTo(Date.parse('2027-04-05T08:00:00-03:00'));
  Object.assign(server.parameters, parameters);
  const position = {
    lat: server.site.lat + metresNorth / 111_320,
    lng: server.site.lng,
    accuracyM: 10,
    mocked: false,
  };
  const devices = {
    camera: { ...answering(camera), Preview },
    location: {
      ...answering(location),
      isPrecise: async () => isPrecise,
      watch: jest.fn(() => jest.fn()),
      position: jest.fn(async () => position),
      addressOf: jest.fn(async () => 'Rua das Flores, 100'),
    },
    openSettings: jest.fn(),
  };

  const body = JSON.stringify(server.addPerson('Ana Souza'));
  const signedIn = await server.network.answer({
    method: 'POST',
    url: '/api/auth/login',
    headers: {},
    body,
  });
  await startSession(JSON.parse(signedIn.body));
  render(<App devices={devices} />);
  await screen.findByText('Clock in at 08:00');

  async function setOnline(isConnected) {
    server.network.weather = () => (isConnected ? 'none' : 'lostCall');
    await act(async () => addNetworkStateListener.mock.lastCall[0]({ isConnected }));
  }
  return { server, devices, position, setOnline };
}
