import { beforeEach, expect, test, vi } from 'vitest';
import { announcer } from './announcer';

const heard = vi.hoisted(() => []);

vi.mock('expo-speech', () => ({
  stop: async () => void heard.push('silence'),
  speak: (text, { language }) => heard.push(`${language}: ${text}`),
}));
vi.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer(source) {
    let atStart = true;
    return {
      seekTo: async (seconds) => void (atStart = seconds === 0),
      play() {
        if (atStart) heard.push(source.split('/').at(-1));
        atStart = false;
      },
    };
  },
}));
vi.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: () => Promise.reject(new Error('This tablet has no motor')),
}));

beforeEach(() => void (heard.length = 0));

test('a name cuts short the one before, in a Brazilian voice', async () => {
  announcer.speak('Maria, 08:00', 'pt', 'now');
  await expect.poll(() => heard).toEqual(['silence', 'pt-BR: Maria, 08:00']);
});

test('a notice waits for the name to be said', async () => {
  announcer.speak('Maria', 'en', 'now');
  announcer.speak('Printer is off', 'en', 'next');
  await expect.poll(() => heard).toEqual(['silence', 'en-GB: Maria', 'en-GB: Printer is off']);
});

test('a tone sounds each time, also on a device that cannot vibrate', async () => {
  for (const times of [1, 2]) {
    announcer.vibrate('error');
    announcer.playTone('error');
    await expect.poll(() => heard).toEqual(Array(times).fill('error.wav'));
  }
});
