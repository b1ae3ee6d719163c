import { beforeEach, expect, test, vi } from 'vitest';
import { useSession } from '../../stores/session';
import { accessTokenOf, finishSignOut, signOut, startSession } from './session-keeper';
import { tokenVault } from './token-vault';
import { callWithoutSession } from './transport';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: { setItem() {} } }));
vi.mock('./token-vault', () => ({ tokenVault: { read: vi.fn(), write: vi.fn() } }));
vi.mock('./transport', () => ({ bearer: () => ({}), callWithoutSession: vi.fn() }));

const tokensOf = (sid) => ({
  accessToken: `.${btoa(JSON.stringify({ sid, role: 'employee' }))}.`,
  refreshToken: `token of ${sid}`,
});

let stored, ended, online;

beforeEach(async () => {
  ended = [];
  online = true;
  tokenVault.read.mockImplementation(async () => stored);
  tokenVault.write.mockImplementation(async (token) => void (stored = token));
  callWithoutSession.mockImplementation(async ({ path }, { body }) => {
    if (!online) throw new Error('Offline');
    if (path === '/auth/logout') ended.push(body.refreshToken);
    return path === '/auth/refresh' ? tokensOf('ana') : {};
  });
  await startSession(tokensOf('ana'));
});

/** A phone's keychain is slow enough for something else to happen meanwhile. */
const duringNextWrite = (happen) =>
  tokenVault.write.mockImplementationOnce(async (token) => {
    stored = token;
    happen();
    await new Promise((resolve) => setTimeout(resolve));
  });

test('signing out while a refresh is being stored leaves nobody signed in', async () => {
  duringNextWrite(signOut);
  await expect(accessTokenOf('ana', tokensOf('ana').accessToken)).rejects.toThrow('has changed');
  expect(useSession.getState().session).toBeNull();
  await expect.poll(() => stored).toBeUndefined();
  expect(ended).toEqual(['token of ana']);
});

test('an offline sign-out that is sent late never ends the next person’s session', async () => {
  online = false;
  signOut();
  await finishSignOut();
  online = true;
  duringNextWrite(finishSignOut);
  await startSession(tokensOf('bia'));
  await finishSignOut();
  expect({ stored, ended }).toEqual({ stored: 'token of bia', ended: [] });
});
