import { useState, type ComponentProps } from 'react';
import { Text as NativeText, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useOwnWidth } from '../../hooks/useOwnWidth';
import { Text } from '../common/Text';
import { labelMark } from './label-mark';

type Props = Omit<ComponentProps<typeof TextInput>, 'label'> & {
  /** Only drawn: the control carries it as its own name. */
  label: string;
  /** An icon stands inside the right edge. */
  hasIcon?: boolean;
};

/** Paper's room at each side of a label, and above the outline for the raised one. */
const LABEL_INSET = 16;
const LABEL_RISE = 6;

/** A raised label any higher than this would lose its top in Paper's field. */
const HIGHEST_LABEL = 22;

/** Set a little low, since Paper cuts the accent off a capital in a raised label. */
const lowered = { position: 'relative', top: 2, lineHeight: HIGHEST_LABEL } as const;

/**
 * Paper's outlined field. Paper shortens a label that does not fit on one line inside it, so such a
 * label stays on the outline, where it wraps.
 */
export function OutlinedField({ label, hasIcon, contentStyle, ...props }: Props) {
  const { colors, fonts } = useAppTheme();
  const field = useOwnWidth();
  const [raised, setRaised] = useState({ width: 0, height: 0 });
  const restingWidth = (raised.width * fonts.bodyLarge.fontSize) / fonts.bodySmall.fontSize;
  const room = field.width - LABEL_INSET - (hasIcon ? TOUCH_TARGET : LABEL_INSET);
  const fits = restingWidth <= room && raised.height <= HIGHEST_LABEL;
  return (
    <View {...labelMark(props.value ? 'filled' : 'empty')} onLayout={field.onLayout}>
      <View
        {...labelMark('raised')}
        aria-hidden
        style={[
          { zIndex: 1, alignSelf: 'flex-start', maxWidth: '100%', pointerEvents: 'none' },
          { marginTop: -1, marginBottom: LABEL_RISE - 15, paddingHorizontal: LABEL_INSET },
          fits && { position: 'absolute', opacity: 0 },
        ]}
      >
        <View
          style={[
            { position: 'absolute', left: 11, right: 11, bottom: 0 },
            { height: 10, backgroundColor: colors.background },
          ]}
        />
        <Text
          variant="bodySmall"
          tone={props.error ? 'danger' : 'neutral'}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRaised(layout)}
        >
          {label}
        </Text>
      </View>
      <TextInput
        {...props}
        mode="outlined"
        dense={!fits}
        label={
          fits ? (
            <NativeText {...labelMark('resting')} aria-hidden style={lowered}>
              {label}
            </NativeText>
          ) : undefined
        }
        style={{ fontSize: fonts.bodyLarge.fontSize }}
        outlineStyle={{ borderRadius: radii.field }}
        // A browser tints what it fills in, which must not cover the outline.
        contentStyle={[
          { marginTop: fits ? 0 : 2, marginBottom: 2, marginLeft: 2, borderRadius: 6 },
          {
            marginRight: hasIcon && props.right ? TOUCH_TARGET - 4 : 2,
            paddingLeft: LABEL_INSET - 2,
          },
          (hasIcon || !props.right) && { paddingRight: 6 },
          !props.multiline && { paddingTop: 6, paddingBottom: 6 },
          contentStyle,
        ]}
      />
    </View>
  );
}
