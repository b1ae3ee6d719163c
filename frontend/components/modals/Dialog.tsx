import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Heading } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { Overlay } from './Overlay';

export interface DialogProps {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  action?: { label: string; onPress: () => void; busy?: boolean; disabled?: boolean; tone?: Tone };
  /** Why the action failed. The snackbar would be hidden behind the dialog. */
  failure?: string;
  maxWidth?: number;
  /** The content brings its own list, so the dialog neither scrolls nor pads it. */
  bare?: boolean;
  children?: ReactNode;
}

const PADDING = 20;

/** Render it only while it is open, so that it starts afresh each time. */
export function Dialog({
  title,
  onClose,
  closeLabel,
  action,
  failure,
  maxWidth = 500,
  bare,
  children,
}: DialogProps) {
  const t = useTexts(commonTexts);
  const { colors } = useAppTheme();
  const heading = (
    <Heading variant="titleLarge" style={{ flexShrink: 0 }}>
      {title}
    </Heading>
  );
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={{ alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop }}
    >
      <View
        style={{
          width: '100%',
          maxWidth,
          maxHeight: '100%',
          borderRadius: radii.dialog,
          borderWidth: 1,
          borderColor: colors.outlineVariant,
          backgroundColor: colors.background,
        }}
      >
        {bare ? (
          <>
            <View style={{ padding: PADDING, paddingBottom: 8 }}>{heading}</View>
            {children}
          </>
        ) : (
          // The title scrolls too, or a long one would leave the content no room above a keyboard.
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={{ margin: PADDING / 2, marginBottom: 0, borderRadius: radii.field }}
            contentContainerStyle={{ gap: 12, padding: PADDING / 2, paddingBottom: 4 }}
          >
            {heading}
            {children}
          </ScrollView>
        )}
        <Stack style={{ padding: PADDING, paddingTop: 12 }}>
          <Callout tone="danger" text={failure} />
          <Row wrap justify="flex-end">
            <Button
              mode="text"
              label={closeLabel ?? t(action ? 'cancel' : 'close')}
              onPress={onClose}
            />
            {action && <Button {...action} />}
          </Row>
        </Stack>
      </View>
    </Overlay>
  );
}
