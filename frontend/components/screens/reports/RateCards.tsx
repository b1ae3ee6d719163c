import type { Report } from '@prumo/core/contracts/reports/reports';
import { payItemName } from '@prumo/core/rules/payroll/pay-items';
import { useFigureText } from '../../../hooks/reports/useFigureText';
import { useLanguage } from '../../../stores/preferences';
import { Figure } from '../../common/Fact';
import { Grid } from '../../layouts/Grid';

/** Everyone's overtime at each rate. */
export function RateCards({ report: { totals } }: { report: Report }) {
  const language = useLanguage();
  const textOf = useFigureText();
  if (!totals.rates?.length) return null;
  return (
    <Grid minColumnWidth={140}>
      {totals.rates.map(({ percent, overtimeMin }) => (
        <Figure
          key={percent}
          label={payItemName(`overtime${percent}`, language)}
          value={textOf(overtimeMin, 'minutes')}
        />
      ))}
    </Grid>
  );
}
