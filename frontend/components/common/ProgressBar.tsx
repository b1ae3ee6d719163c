import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

const height = 8;

export function ProgressBar({ label, progress }: Props) {
  const { colors } = useAppTheme();
  return (
    // In a browser the bar takes its parent's whole height.
    <View style={{ height }}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(progress * 100)}
        progress={progress}
        style={{ height, borderRadius: radii.pill, backgroundColor: colors.outlineVariant }}
      />
    </View>
  );
}
