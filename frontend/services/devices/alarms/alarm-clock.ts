import type { NeedsPermission } from '../permission';

export interface Alarm {
  /** From now, so that it rings on time on a phone whose clock is wrong. */
  inSeconds: number;
  title: string;
  body: string;
}

/** Notifications that the device shows by itself, with the app closed and no network. */
export interface AlarmClock extends NeedsPermission {
  /** Replaces all that are set. */
  set(alarms: Alarm[]): Promise<void>;
  /** Also for the tap that started the app. Answers a function that stops listening. */
  onTap(listener: () => void): () => void;
}
