import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import './controls.css';
import type { LandmarkProps } from './Landmark';

/** The control that led here is usually gone, so the keyboard's focus comes along. */
export function Landmark({ role, label, arrived, children }: LandmarkProps) {
  const region = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (arrived && !region.current?.contains(document.activeElement))
      region.current?.focus({ preventScroll: true });
  }, [arrived]);
  return (
    <View ref={region} role={role} aria-label={label} tabIndex={-1} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
