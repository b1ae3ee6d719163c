import {
  importFields,
  importHeadings,
  type ImportField,
  type ImportRow,
} from '@prumo/core/contracts/employees/import';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import type { Regime, Sex } from '@prumo/core/rules/employees/person';
import { formatCpf, formatPis } from '@prumo/core/rules/tax-ids';
import { formatBalance } from '@prumo/core/time/minutes';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { changeFieldTexts } from '../../../../locales/change-log/change-fields';
import { commonTexts } from '../../../../locales/common';
import { importTexts } from '../../../../locales/employees/import';
import { useLanguage } from '../../../../stores/preferences';
import { Card } from '../../../common/Card';
import { Tag } from '../../../common/Tag';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import { outcomeLooks } from './outcome-looks';

function useValueWriters(): Partial<Record<ImportField, (value: string) => string>> {
  const common = useTexts(commonTexts);
  const nameOf = useTexts(changeFieldTexts);
  const format = useFormat();
  // The month is spelled out, so that a swapped day and month would catch the eye.
  const date = (value: string) => `${format.dayAndMonth(value)} ${value.slice(0, 4)}`;
  return {
    cpf: formatCpf,
    pis: formatPis,
    hiredOn: date,
    trackedFrom: date,
    terminatedOn: date,
    birthDate: date,
    openingExpiry: date,
    openingPercent: (percent) => `${format.number(Number(percent), 2)}%`,
    regime: (regime) => nameOf(`regime.${regime as Regime}`),
    sex: (sex) => nameOf(`sex.${sex as Sex}`),
    openingBalance: (minutes) => formatBalance(Number(minutes)),
    role: (role) => common(`role.${role as Employee['role']}`),
  };
}

export function ImportRowCard({ row, name, outcome, values, previous, problems }: ImportRow) {
  const t = useTexts(importTexts);
  const language = useLanguage();
  const writers = useValueWriters();
  const written = (field: ImportField, value?: string) =>
    value ? (writers[field]?.(value) ?? value) : t('blank');
  const fields = importFields.filter((field) => field in values && (previous ?? field !== 'name'));
  const look = outcomeLooks[outcome];
  return (
    <Card stripe={look.tone} style={{ paddingVertical: 12, gap: 4 }}>
      <Row wrap align="flex-start">
        <Stack fill gap={0} style={{ minWidth: 160 }}>
          <Text variant="bodySmall" tone="neutral">
            {t('row', { row })}
          </Text>
          <Text variant="titleMedium">{name || t('noName')}</Text>
        </Stack>
        <Tag {...look} label={t(`outcome.${outcome}`, { count: 1 })} />
      </Row>
      {fields.length > 0 && (
        <Row wrap style={{ columnGap: 16, rowGap: 2 }}>
          {fields.map((field) => (
            <Text key={field}>
              <Text tone="neutral">{`${importHeadings[field][language]}: `}</Text>
              {previous
                ? t('change', {
                    from: written(field, previous[field]),
                    to: written(field, values[field]),
                  })
                : written(field, values[field])}
            </Text>
          ))}
        </Row>
      )}
      {problems.map(({ field, value, message }) => (
        <Text key={field}>
          {field && (
            <Text
              bold
              tone="danger"
            >{`${importHeadings[field][language]}${value && ` “${value}”`}: `}</Text>
          )}
          {message}
        </Text>
      ))}
    </Card>
  );
}
