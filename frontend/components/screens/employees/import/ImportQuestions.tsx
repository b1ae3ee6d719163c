import * as field from '@prumo/core/contracts/fields';
import { importQuestions } from '@prumo/core/contracts/employees/import';
import { useState } from 'react';
import type { ImportAnswers, ReadFile } from '../../../../hooks/employees/useEmployeeImport';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { importTexts } from '../../../../locales/employees/import';
import { OptionCards } from '../../../choices/OptionCards';
import { Select } from '../../../choices/Select';
import { Button } from '../../../common/Button';
import { DateInput } from '../../../inputs/DateInput';
import { Explained } from '../../../layouts/Explained';
import { FormSection } from '../../../layouts/FormSection';
import { ColumnsDialog } from './ColumnsDialog';

interface Props {
  current: ReadFile;
  onAnswer: (answers: ImportAnswers) => void;
}

function Columns({ current, onAnswer }: Props) {
  const t = useTexts(importTexts);
  const [open, setOpen] = useState(false);
  const { columns, obstacle } = current.report;
  const unused = columns
    .filter((column) => !column.field)
    .map(({ heading, column }) => heading || t('column', { column }));
  const summary = [
    t('columnsRead', { count: columns.length - unused.length }),
    unused.length > 0 ? t('columnsUnused', { headings: unused.join(', ') }) : '',
  ];
  return (
    <Explained text={summary.join(' ')}>
      <Button
        mode={obstacle ? 'filled' : 'outlined'}
        label={t('adjustColumns')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ColumnsDialog
          columns={columns}
          onChoose={(mapping) => onAnswer({ mapping })}
          onClose={() => setOpen(false)}
        />
      )}
    </Explained>
  );
}

function EffectiveDate({ current, onAnswer }: Props) {
  const t = useTexts(importTexts);
  const today = useCurrentDate();
  const [typed, setTyped] = useState<string>(current.effectiveFrom ?? today);
  const format = useFormat();
  const change = (text: string) => {
    setTyped(text);
    if (field.date.safeParse(text).success) onAnswer({ effectiveFrom: text });
  };
  return (
    <DateInput
      label={t('effectiveFrom')}
      hint={t('effectiveFromHint', { date: format.date(current.effectiveFrom ?? today) })}
      value={typed}
      onChange={change}
    />
  );
}

/** What the file leaves open. A question stays in view once answered, so that the answer can change. */
export function ImportQuestions(props: Props) {
  const t = useTexts(importTexts);
  const { current, onAnswer } = props;
  const { sheets, sheet, columns, questions, rows } = current.report;
  const asked = (['dateOrder', 'balanceUnit'] as const).filter(
    (name) => current[name] ?? questions.includes(name),
  );
  const movesSomeone = rows.some(
    ({ outcome, values }) =>
      outcome === 'changed' && (values.team ?? values.shift ?? values.agreement ?? values.regime),
  );
  return (
    <>
      {sheets.length > 1 && (
        <Select
          label={t('sheet')}
          value={sheet}
          options={sheets.map((name) => ({ value: name, label: name }))}
          onChange={(name) => onAnswer({ sheet: name, mapping: undefined })}
        />
      )}
      {columns.length > 0 && <Columns {...props} />}
      {asked.map((name) => (
        <FormSection key={name} legend={t(`question.${name}`)}>
          <OptionCards<string>
            label={t(`question.${name}`)}
            value={current[name]}
            onChange={(choice) => onAnswer({ [name]: choice })}
            options={importQuestions[name].map((value) => ({
              value,
              label: t(`answer.${value}`),
              description: t(`answer.${value}.example`),
            }))}
          />
        </FormSection>
      ))}
      {(current.effectiveFrom ?? movesSomeone) ? <EffectiveDate {...props} /> : null}
    </>
  );
}
