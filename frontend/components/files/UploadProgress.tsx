import { ActivityIndicator } from 'react-native-paper';
import { TOUCH_TARGET } from '../../constants/theme';
import { useTexts } from '../../hooks/useTexts';
import { uploadTexts } from '../../locales/files/upload';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Stack } from '../layouts/Stack';

interface Props {
  /** From 0 to 1. */
  sentShare: number;
  /** What the server does once it has the file. */
  workLabel: string;
}

export function UploadProgress({ sentShare, workLabel }: Props) {
  const t = useTexts(uploadTexts);
  const sent = sentShare >= 1;
  const label = sent ? workLabel : t('sending', { percent: Math.round(sentShare * 100) });
  return (
    <Stack gap={8} justify="center" style={{ alignSelf: 'stretch', minHeight: TOUCH_TARGET }}>
      <Text center aria-live="polite">
        {label}
      </Text>
      {sent ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <ProgressBar label={label} progress={sentShare} />
      )}
    </Stack>
  );
}
