import { useRef } from 'react';

const OUT_OF_VIEW_MS = 3000;

/** A camera reports a QR code on every frame. This passes it on once each time that it is shown. */
export function useOncePerShowing(onCode: (text: string) => void) {
  const lastSeen = useRef(new Map<string, number>());
  return (text: string) => {
    const now = performance.now();
    for (const [code, seenAt] of lastSeen.current) {
      if (now - seenAt > OUT_OF_VIEW_MS) lastSeen.current.delete(code);
    }
    if (!lastSeen.current.has(text)) onCode(text);
    lastSeen.current.set(text, now);
  };
}
