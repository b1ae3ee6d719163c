import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePressGuard } from '../../hooks/usePressGuard';
import { OverlayQueue, useOverlayTurn } from './overlay-queue';

interface Props {
  label: string;
  onClose: () => void;
  style: ViewStyle;
  children: ReactNode;
}

/** The platform's modal, which unlike Paper's holds the focus and closes on Escape or Back. */
export function Overlay({ label, onClose, style, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { hasTurn, isCovered, innerQueue } = useOverlayTurn();
  const pressBackdrop = usePressGuard(onClose);
  if (!hasTurn) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          style={[
            { flex: 1, paddingTop: top + 12, paddingBottom: bottom + 12 },
            { paddingLeft: left + 12, paddingRight: right + 12 },
            style,
          ]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={pressBackdrop}
          />
          <OverlayQueue value={innerQueue}>{children}</OverlayQueue>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
