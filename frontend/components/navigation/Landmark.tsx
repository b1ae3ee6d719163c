import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface LandmarkProps {
  role: 'main' | 'navigation';
  label?: string;
  /** It has just come into view. A phone moves its screen reader there by itself. */
  arrived: boolean;
  children: ReactNode;
}

export const Landmark = ({ role, label, children }: LandmarkProps) => (
  <View role={role} aria-label={label} style={{ flex: 1 }}>
    {children}
  </View>
);
