import { LINES_SHOWN } from '@prumo/core/contracts/payroll/check';
import { Text as NativeText, Platform, ScrollView } from 'react-native';
import { radii } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Heading, Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';

const fontFamily = Platform.select({ ios: 'Menlo', default: 'monospace' });

interface Props {
  lines: string[][];
  separator: string;
  /** Of the whole file, when `lines` are only its first. */
  lineCount?: number;
}

/** The start of a file, in characters of one width, with every other column in blue. */
export function FileLines({ lines, separator, lineCount = lines.length }: Props) {
  const t = useTexts(payrollTexts);
  const format = useFormat();
  const { surfaceVariant: backgroundColor, primary } = useAppTheme().colors;
  const shaded = { color: primary };
  return (
    <Stack gap={6}>
      <Row wrap justify="space-between">
        <Heading aria-level={3} variant="titleSmall">
          {t('preview')}
        </Heading>
        <Text variant="bodySmall" tone="neutral">
          {lineCount > LINES_SHOWN
            ? t('firstLines', { shown: LINES_SHOWN, total: format.number(lineCount) })
            : t('lines', { count: lineCount })}
        </Text>
      </Row>
      {lines.length > 0 && (
        <ScrollView
          horizontal
          tabIndex={0}
          style={{ flexGrow: 0, backgroundColor, borderRadius: radii.field }}
          contentContainerStyle={{ padding: 12 }}
        >
          <Text selectable style={{ fontFamily, fontSize: 13, flexShrink: 0 }}>
            {lines.slice(0, LINES_SHOWN).map((cells, line) =>
              cells.map((cell, column) => (
                <NativeText key={column} style={column % 2 === 1 && shaded}>
                  {column > 0 ? separator : line > 0 && '\n'}
                  {cell}
                </NativeText>
              )),
            )}
          </Text>
        </ScrollView>
      )}
    </Stack>
  );
}
