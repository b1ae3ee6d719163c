import type { PersonStanding } from '@prumo/core/contracts/hours/bank-settlements';
import { debtChoices, owedCauses, payChoices } from '@prumo/core/rules/hours/bank/settlement';
import { formatDuration } from '@prumo/core/time/minutes';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { SettlementDraft } from '../../../../../hooks/hours/useBankSettlement';
import { useTexts } from '../../../../../hooks/useTexts';
import { settlementTexts } from '../../../../../locales/hours/bank-settlement';
import { Segments } from '../../../../choices/Segments';
import { Figure } from '../../../../common/Fact';
import { Grid } from '../../../../layouts/Grid';

export const standingFigures = [...owedCauses, 'debtMin'] as const;

export function OwedFigures({ people }: { people: PersonStanding[] }) {
  const t = useTexts(settlementTexts);
  return (
    <Grid minColumnWidth={140}>
      {standingFigures.map((figure) => (
        <Figure
          key={figure}
          label={t(figure)}
          value={formatDuration(sumBy(people, (person) => person[figure]))}
        />
      ))}
    </Grid>
  );
}

export function SettlementChoices({ draft: { choice, choose } }: { draft: SettlementDraft }) {
  const t = useTexts(settlementTexts);
  return (
    <Grid minColumnWidth={340} gap={16}>
      <Segments
        showLabel
        label={t('pay')}
        hint={t(`about.${choice.pay}`)}
        value={choice.pay}
        onChange={(pay) => choose({ pay })}
        options={payChoices.map((value) => ({ value, label: t(`pay.${value}`) }))}
      />
      <Segments
        showLabel
        label={t('debts')}
        hint={t(`about.${choice.debts}`)}
        value={choice.debts}
        onChange={(debts) => choose({ debts })}
        options={debtChoices.map((value) => ({ value, label: t(`debts.${value}`) }))}
      />
    </Grid>
  );
}
