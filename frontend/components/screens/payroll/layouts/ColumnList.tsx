import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import plus from '@iconify-icons/mdi/plus';
import { MOST_LAYOUT_COLUMNS } from '@prumo/core/contracts/payroll/layouts';
import type { LayoutColumn, PayrollLayout } from '@prumo/core/rules/payroll/layout';
import { looseColumn } from '@prumo/core/rules/payroll/presets';
import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTexts } from '../../../../hooks/useTexts';
import { layoutTexts } from '../../../../locales/payroll/layouts';
import { Button, IconButton } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { useErrorText } from '../../../forms/asField';
import { Row, Stack } from '../../../layouts/Stack';
import { ColumnCard } from './ColumnCard';
import { ColumnFields } from './ColumnFields';
import type { ColumnListName, LayoutForm } from './layout-form';

interface Props {
  form: LayoutForm;
  list: ColumnListName;
  layout: PayrollLayout;
}

export function ColumnList({ form, list, layout }: Props) {
  const t = useTexts(layoutTexts);
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: `definition.${list}` });
  const errors = useFormState({ control }).errors.definition?.[list];
  const listError = useErrorText(errors?.message ? errors : errors?.root);
  const [openAt, setOpenAt] = useState<number>();

  const moveTo = (from: number, to: number) => () => {
    move(from, to);
    setOpenAt(to);
  };
  const removeAt = (index: number) => () => {
    remove(index);
    setOpenAt(undefined);
  };
  const add = () => {
    append(
      { ...looseColumn('text'), text: '', width: layout.separator ? null : 1 },
      { shouldFocus: false },
    );
    setOpenAt(fields.length);
  };

  return (
    <Stack gap={8}>
      {fields.map(({ id }, index) => (
        <ColumnCard
          key={id}
          {...{ layout, list, index }}
          open={index === openAt}
          faultyPart={Object.keys(errors?.[index] ?? {})[0] as keyof LayoutColumn | undefined}
          onToggle={() => setOpenAt(index === openAt ? undefined : index)}
        >
          <ColumnFields {...{ form, layout, list, index }} />
          <Row gap={0}>
            <IconButton
              icon={arrowUp}
              label={t('moveUp')}
              disabled={index === 0}
              onPress={moveTo(index, index - 1)}
            />
            <IconButton
              icon={arrowDown}
              label={t('moveDown')}
              disabled={index === fields.length - 1}
              onPress={moveTo(index, index + 1)}
            />
            <Stack fill />
            <Button mode="text" tone="danger" label={t('remove')} onPress={removeAt(index)} />
          </Row>
        </ColumnCard>
      ))}
      <Callout tone="danger" text={listError} />
      <Button
        mode={list === 'columns' ? 'tonal' : 'text'}
        icon={plus}
        label={t(list === 'columns' ? 'addColumn' : 'addDateColumn')}
        disabled={fields.length >= MOST_LAYOUT_COLUMNS}
        onPress={add}
        style={{ alignSelf: 'flex-start' }}
      />
    </Stack>
  );
}
