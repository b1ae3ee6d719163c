import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { TOUCH_TARGET } from '../../../constants/theme';
import type { EmployeeImport } from '../../../hooks/employees/useEmployeeImport';
import { useTexts } from '../../../hooks/useTexts';
import { importTexts } from '../../../locales/people/employee-import';
import { Text } from '../../common/Text';
import { Stack } from '../../layouts/Stack';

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
      <View style={{ height: 6 }}>
        <ProgressBar
          aria-label={label}
          indeterminate={sent}
          progress={sentShare}
          style={{ height: 6, borderRadius: 3 }}
        />
      </View>
    </Stack>
  );
}
