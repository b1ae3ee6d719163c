import {
  importFields,
  importHeadings,
  type ColumnChoices,
  type ImportField,
  type ImportReport,
} from '@prumo/core/contracts/employees/import';
import { useState } from 'react';
import { useTexts } from '../../../../hooks/useTexts';
import { importTexts } from '../../../../locales/employees/import';
import { useLanguage } from '../../../../stores/preferences';
import type { Option } from '../../../choices/option';
import { Select } from '../../../choices/Select';
import { Text } from '../../../common/Text';
import { Grid } from '../../../layouts/Grid';
import { Dialog } from '../../../modals/Dialog';

interface Props {
  columns: ImportReport['columns'];
  onChoose: (mapping: ColumnChoices) => void;
  onClose: () => void;
}

export function ColumnsDialog({ columns: found, onChoose, onClose }: Props) {
  const t = useTexts(importTexts);
  const language = useLanguage();
  const [columns, setColumns] = useState(found);
  const options: Option<ImportField | ''>[] = [
    { value: '', label: t('skipColumn') },
    ...importFields.map((value) => ({ value, label: importHeadings[value][language] })),
  ];

  /** A field comes from one column, so choosing it here takes it from any other. */
  const choose = (number: number, field: ImportField | null) =>
    setColumns(
      columns.map((column) => {
        if (column.column === number) return { ...column, field };
        return column.field === field ? { ...column, field: null } : column;
      }),
    );
  const confirm = () => {
    onChoose(Object.fromEntries(columns.map(({ column, field }) => [column, field])));
    onClose();
  };
  return (
    <Dialog
      title={t('columnsTitle')}
      maxWidth={680}
      onClose={onClose}
      action={{ label: t('useColumns'), onPress: confirm }}
    >
      <Text tone="neutral">{t('columnsText')}</Text>
      <Grid minColumnWidth={260} gap={16}>
        {columns.map(({ column, heading, example, field }) => (
          <Select
            key={column}
            label={heading || t('column', { column })}
            hint={example ? t('example', { example }) : t('emptyColumn')}
            options={options}
            value={field}
            onChange={(choice) => choose(column, choice || null)}
          />
        ))}
      </Grid>
    </Dialog>
  );
}
