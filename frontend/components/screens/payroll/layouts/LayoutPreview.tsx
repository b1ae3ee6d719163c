import { getPayrollSettings } from '@prumo/core/contracts/payroll/payroll';
import { layoutDefinition } from '@prumo/core/contracts/payroll/layouts';
import { writeExample } from '@prumo/core/rules/payroll/example';
import { describePayrollProblem } from '@prumo/core/rules/payroll/problems';
import { defaultPayrollSettings } from '@prumo/core/rules/payroll/settings';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useMember } from '../../../../hooks/useMember';
import { useTexts } from '../../../../hooks/useTexts';
import { layoutTexts } from '../../../../locales/payroll/layouts';
import { useLanguage } from '../../../../stores/preferences';
import { Callout } from '../../../common/Callout';
import { InputFrame } from '../../../inputs/InputFrame';
import { FileLines } from '../FileLines';
import type { LayoutForm } from './layout-form';

export function LayoutPreview({ form }: { form: LayoutForm }) {
  const t = useTexts(layoutTexts);
  const language = useLanguage();
  const { currentMonth } = useMember();
  const settings = useApiQuery(getPayrollSettings, {}).data ?? defaultPayrollSettings;
  const { data: layout } = layoutDefinition.safeParse(
    useWatch({ control: form.control, name: 'definition' }),
  );
  if (!layout) return <Callout tone="neutral" text={t('unfinished')} />;

  const { lines, problems } = writeExample(layout, settings, currentMonth);
  return (
    <InputFrame
      hint={t('example')}
      error={problems[0] && describePayrollProblem(problems[0], language)}
    >
      <FileLines lines={lines} separator={layout.separator} />
    </InputFrame>
  );
}
