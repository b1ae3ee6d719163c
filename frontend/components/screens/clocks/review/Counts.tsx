import accountQuestion from '@iconify-icons/mdi/account-question-outline';
import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import equal from '@iconify-icons/mdi/equal';
import plusCircle from '@iconify-icons/mdi/plus-circle-outline';
import type { ClockImportReport } from '@prumo/core/contracts/clocks/import';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { clockImportTexts } from '../../../../locales/clocks/import';
import { Figure } from '../../../common/Fact';
import { Grid } from '../../../layouts/Grid';

const outcomes = [
  { name: 'added', icon: plusCircle, tone: 'success' },
  { name: 'repeated', icon: equal, tone: 'neutral' },
  { name: 'unmatched', icon: accountQuestion, tone: 'warning' },
  { name: 'refused', icon: alertCircle, tone: 'danger' },
] as const;

export function Counts({ report }: { report: ClockImportReport }) {
  const t = useTexts(clockImportTexts);
  const format = useFormat();
  return (
    <Grid minColumnWidth={150} gap={8}>
      {outcomes.map(({ name, icon, tone }) => (
        <Figure
          key={name}
          icon={icon}
          tone={report[name] > 0 ? tone : 'neutral'}
          value={format.number(report[name])}
          label={t(`outcome.${name}`)}
        />
      ))}
    </Grid>
  );
}
