import type { PayrollCheck } from '@prumo/core/contracts/payroll/check';
import { describePayrollProblem, type PayrollProblem } from '@prumo/core/rules/payroll/problems';
import { isPresetId } from '@prumo/core/rules/payroll/presets';
import { useState } from 'react';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { useLanguage } from '../../../stores/preferences';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';
import { CodeDialog } from './EmployeeCodesScreen';

/** A whole staff can have the same problem, and drawing thousands at once would freeze the page. */
const SHOWN_AT_ONCE = 100;

function fixOf({ code, employeeId, people, items }: PayrollProblem) {
  if (employeeId) return code === 'payroll_person_without_pis' ? 'record' : 'personCode';
  return code === 'payroll_item_without_column' || (people && items) ? 'layout' : 'codes';
}

interface Props extends Pick<PayrollCheck, 'people'> {
  problems: PayrollProblem[];
  layoutId: string;
}

/** All that holds the file up, each with the way to its fix. */
export function Problems({ problems, people, layoutId }: Props) {
  const t = useTexts(payrollTexts);
  const language = useLanguage();
  const screens = useScreens();
  const canMend = useMember().can('setup:write');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const [recoded, setRecoded] = useState<(typeof people)[number]>();

  const fixes = {
    record: (id?: string) => screens.navigate('EmployeeEditor', { id }),
    personCode: (id?: string) => setRecoded(people.find(({ employeeId }) => employeeId === id)),
    codes: () => screens.navigate('PayrollCodes'),
    layout: () =>
      screens.navigate('PayrollLayoutEditor', isPresetId(layoutId) ? {} : { id: layoutId }),
  };

  function rowOf(problem: PayrollProblem) {
    const [sentence, fix] = [describePayrollProblem(problem, language), fixOf(problem)] as const;
    return (
      <Row key={JSON.stringify(problem)} wrap gap={0}>
        <Text style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260 }}>{sentence}</Text>
        {canMend && (
          <Button
            mode="text"
            tone="danger"
            label={t(`fix.${fix}`)}
            accessibilityLabel={`${t(`fix.${fix}`)}: ${sentence}`}
            onPress={() => fixes[fix](problem.employeeId)}
            style={{ marginLeft: 'auto' }}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      <Callout
        tone="danger"
        title={t('cannotWrite')}
        text={canMend ? t('problems', { count: problems.length }) : t('askAdmin')}
      >
        <Stack fill gap={canMend ? 0 : 4}>
          {problems.slice(0, shown).map(rowOf)}
          {problems.length > shown && (
            <Button
              mode="outlined"
              tone="danger"
              label={t('nextProblems')}
              onPress={() => setShown(shown + SHOWN_AT_ONCE)}
            />
          )}
        </Stack>
      </Callout>
      {recoded && (
        <CodeDialog
          employee={{
            ...recoded,
            id: recoded.employeeId,
            code: recoded.code === recoded.registration ? null : recoded.code,
          }}
          onClose={() => setRecoded(undefined)}
        />
      )}
    </>
  );
}
