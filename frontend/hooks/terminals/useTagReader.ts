import { SECOND_MS } from '@prumo/core/time/units';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevices } from '../useDevices';

/** NFC can be switched from the notification shade, without the app ever leaving the front. */
const LOOK_AGAIN_MS = 10 * SECOND_MS;

interface Options {
  prompt: string;
  onTag: (tagId: string) => void;
  /** Listens with no touch, where the hardware can. Otherwise `readOne` takes one tag. */
  always?: boolean;
}

export function useTagReader({ prompt, onTag, always = false }: Options) {
  const { tagReader } = useDevices();
  const { data: state = 'absent' } = useQuery({
    queryKey: ['tag-reader'],
    queryFn: () => tagReader?.state(),
    enabled: tagReader !== null,
    refetchInterval: LOOK_AGAIN_MS,
  });
  const [asked, setAsked] = useState(false);
  const [restarts, setRestarts] = useState(0);
  const handsFree = always && tagReader?.handsFree === true;
  const listening = state === 'on' && (handsFree || asked);
  const take = useEffectEvent((tagId: string) => {
    setAsked(false);
    onTag(tagId);
  });

  useEffect(() => {
    if (!listening) return;
    const controller = new AbortController();
    const { signal } = controller;
    let restart: ReturnType<typeof setTimeout> | undefined;
    function onEnded() {
      if (signal.aborted) return;
      setAsked(false);
      restart = setTimeout(() => setRestarts(restarts + 1), LOOK_AGAIN_MS);
    }
    tagReader?.listen({ prompt, signal, onTag: (tagId) => take(tagId) }).then(onEnded, onEnded);
    return () => {
      controller.abort();
      clearTimeout(restart);
    };
  }, [tagReader, listening, prompt, restarts]);

  return {
    state,
    handsFree,
    asked,
    readOne: () => setAsked(true),
    cancel: () => setAsked(false),
  };
}

export type TagReading = ReturnType<typeof useTagReader>;
