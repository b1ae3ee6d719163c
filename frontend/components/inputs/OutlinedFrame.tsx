import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, TOUCH_TARGET, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';
import { labelMark } from './label-mark';

/** Around a field's value, and around the label that rests in its place. */
export const valuePadding = { paddingLeft: 14, paddingRight: 6, paddingVertical: 12 };

/** How far the raised label reaches into the outline. More lines, or larger ones, grow upwards. */
const NOTCH_DEPTH = 9;

function RaisedLabel({ label, tone, shown }: { label: string; tone: Tone; shown: boolean }) {
  const backgroundColor = useAppTheme().colors.background;
  return (
    <View
      {...labelMark('raised')}
      aria-hidden
      style={{
        zIndex: 1,
        alignSelf: 'flex-start',
        maxWidth: '100%',
        marginTop: -2,
        marginBottom: -NOTCH_DEPTH,
        paddingHorizontal: 16,
        pointerEvents: 'none',
        // Unseen, it still keeps its line, so that the form does not jump when the focus moves.
        opacity: shown ? 1 : 0,
      }}
    >
      <View
        style={[
          { position: 'absolute', left: 11, right: 11, bottom: 0 },
          { height: NOTCH_DEPTH, backgroundColor },
        ]}
      />
      <Text variant="bodySmall" tone={tone} numberOfLines={shown ? undefined : 1}>
        {label}
      </Text>
    </View>
  );
}

interface Props {
  /** Only drawn: the control carries it as its own name. */
  label: string;
  empty: boolean;
  invalid: boolean;
  focused?: boolean;
  dimmed?: boolean;
  /** Of the value, when it has several lines. */
  minHeight?: number;
  /** An icon, a button or a unit, beside the value. */
  trailing?: ReactNode;
  /** Makes the whole outline one button. */
  button?: Omit<TouchableProps, 'children' | 'style'>;
  children: ReactNode;
}

/**
 * Material's outlined field. Unlike Paper's, its label wraps, and it asks no browser for the native
 * animation driver.
 */
export function OutlinedFrame({ label, empty, invalid, focused, button, ...props }: Props) {
  const { colors, tones } = useAppTheme();
  const tone = invalid ? 'danger' : focused ? 'primary' : 'neutral';
  const idleColor = props.dimmed ? colors.outlineVariant : colors.outline;
  const outline: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.background,
    ...(tone === 'neutral'
      ? { borderWidth: 1, padding: 1, borderColor: idleColor }
      : { borderWidth: 2, borderColor: tones[tone].color }),
  };
  const content = (
    <>
      <View style={{ flex: 1 }}>
        {empty && (
          <Text
            {...labelMark('resting')}
            aria-hidden
            variant="bodyLarge"
            tone={tone}
            style={[valuePadding, { minHeight: props.minHeight, opacity: focused ? 0 : 1 }]}
          >
            {label}
          </Text>
        )}
        <View collapsable={false} style={empty && StyleSheet.absoluteFill}>
          {props.children}
        </View>
      </View>
      {props.trailing ? (
        <View style={{ minWidth: TOUCH_TARGET, alignItems: 'center' }}>{props.trailing}</View>
      ) : null}
    </>
  );
  return (
    <View>
      <RaisedLabel label={label} tone={tone} shown={focused || !empty} />
      {button ? (
        <Touchable {...button} style={outline}>
          {content}
        </Touchable>
      ) : (
        <View style={outline}>{content}</View>
      )}
    </View>
  );
}
