import type { Signal } from './signal';

/** In hertz: rising, level and falling, so that they can be told apart without the screen. */
const melodies: Record<Signal, number[]> = {
  success: [880, 1319],
  warning: [660, 660],
  error: [392, 262, 262],
};

const NOTE_SECONDS = 0.15;

let audio: AudioContext | undefined;

/** Synthesised, as a sound file would have to be fetched. */
export async function playTone(signal: Signal): Promise<void> {
  audio ??= new AudioContext();
  // A page that nobody has touched stays silent, and its tones must not pile up for later.
  if (audio.state === 'suspended' && !navigator.userActivation.hasBeenActive) return;
  await audio.resume();
  for (const [index, frequency] of melodies[signal].entries()) {
    const start = audio.currentTime + index * NOTE_SECONDS;
    const note = new OscillatorNode(audio, { type: 'triangle', frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.8, start).linearRampToValueAtTime(0, start + NOTE_SECONDS);
    note.connect(volume).connect(audio.destination);
    note.start(start);
    note.stop(start + NOTE_SECONDS);
  }
}
