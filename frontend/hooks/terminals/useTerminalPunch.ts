import type { Zone } from '@prumo/core/time/units';
import { localTimeOf } from '@prumo/core/time/zone';
import { useRef, useState } from 'react';
import { terminalDeviceTexts } from '../../locales/terminals/device';
import type { Signal } from '../../services/devices/announcer/signal';
import type { FileContent } from '../../services/storage/file-content';
import type { Claim } from '../../services/terminals/identify';
import type { TerminalRuntime } from '../../services/terminals/runtime';
import type { Outcome, TakePhoto } from '../../services/terminals/record-punch';
import type { PrintQueue } from '../../services/terminals/slips/print-queue';
import { useTerminalSettings } from '../../stores/terminal-settings';
import { useDevices } from '../useDevices';
import { useSpeech } from './useSpeech';

/** One source for what is shown, said, sounded and felt, so that none can go without the others. */
export interface Announcement {
  signal: Signal;
  title: string;
  name?: string;
  time?: string;
  hint?: string;
  photo?: FileContent | null;
}

const { t } = terminalDeviceTexts;

function announcementOf(outcome: Outcome, zone: Zone): Announcement {
  const { kind } = outcome;
  switch (kind) {
    case 'recorded': {
      const { name, at } = outcome.punch;
      const time = localTimeOf(at, zone);
      return { signal: 'success', title: t(kind), name, time, photo: outcome.photo };
    }
    case 'repeated':
      return { signal: 'warning', title: t(kind), name: outcome.name, hint: t('repeatedHint') };
    case 'not_recognised': {
      const hint = t(outcome.method === 'registration' ? 'wrongDetails' : 'unknownBadge');
      return { signal: 'error', title: t(kind), hint };
    }
    case 'locked':
      return { signal: 'error', title: t(kind), hint: t('lockedHint', { count: outcome.waitMin }) };
    case 'queue_full':
    case 'not_saved':
      return { signal: 'error', title: t('notRecorded'), hint: t(kind) };
  }
}

export const inWords = ({ title, name, time, hint }: Announcement) =>
  name && time
    ? t('recordedAloud', { name, time })
    : [title, name, hint].filter(Boolean).join('. ');

interface Options {
  runtime: TerminalRuntime;
  zone: Zone;
  takePhoto: TakePhoto;
  printQueue: PrintQueue;
}

export function useTerminalPunch({ runtime, zone, takePhoto, printQueue }: Options) {
  const { announcer } = useDevices();
  const say = useSpeech();
  const [shown, setShown] = useState<Announcement | null>(null);
  const [overtaken, setOvertaken] = useState<Announcement | null>(null);
  const [{ turn, busy }, setLatest] = useState({ turn: 0, busy: false });
  const turns = useRef(0);

  function announce(announcement: Announcement) {
    setShown(announcement);
    announcer.playTone(announcement.signal);
    announcer.vibrate(announcement.signal);
    say(inWords(announcement));
  }

  async function punch(claim: Claim) {
    const ownTurn = ++turns.current;
    // The last person's green must not pass for this one's.
    setShown(null);
    setLatest({ turn: ownTurn, busy: true });
    const outcome = await runtime.punch(claim, takePhoto);
    const announcement = announcementOf(outcome, zone);
    if (ownTurn === turns.current) {
      setLatest({ turn: ownTurn, busy: false });
      announce(announcement);
    } else {
      setOvertaken(announcement);
    }
    if (outcome.kind === 'recorded' && useTerminalSettings.getState().pairedPrinter) {
      await printQueue.print(outcome.punch);
    }
  }

  return {
    /** Grows with each badge or PIN presented. The full screen belongs to the latest. */
    turn,
    busy,
    shown,
    /** An answer that came after the next person had stepped up. */
    overtaken,
    present: (claim: Claim) => void punch(claim),
    clear: () => setShown(null),
    clearOvertaken: () => setOvertaken(null),
  };
}

export type TerminalPunch = ReturnType<typeof useTerminalPunch>;
