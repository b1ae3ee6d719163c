import { ActivityIndicator } from 'react-native-paper';
import { TOUCH_TARGET } from '../../../../constants/theme';
import type { EmployeeImport } from '../../../../hooks/employees/useEmployeeImport';
import { useTexts } from '../../../../hooks/useTexts';
import { importTexts } from '../../../../locales/employees/import';
import { ProgressBar } from '../../../common/ProgressBar';
import { Text } from '../../../common/Text';
import { Stack } from '../../../layouts/Stack';

export function ImportProgress({ sentShare, dryRun }: NonNullable<EmployeeImport['progress']>) {
  const t = useTexts(importTexts);
  const sent = sentShare >= 1;
  const label = sent
    ? t(dryRun ? 'checking' : 'saving')
    : t('sending', { percent: Math.round(sentShare * 100) });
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
