import { getInspectionWarnings, peopleQuery } from '@prumo/core/contracts/inspection/inspection';
import { useApiQuery } from '../../../hooks/api/useApi';
import type { useInspectionExport } from '../../../hooks/inspection/useInspectionExport';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { inspectionTexts } from '../../../locales/inspection/inspection';
import { Callout } from '../../common/Callout';
import { LeftOut } from '../../reports/LeftOut';

const MOST_NAMED = 5;

/** Says what an inspector would fault in the chosen range, while it can still be mended. */
export function ContentWarnings({ values, choosesPeople }: ReturnType<typeof useInspectionExport>) {
  const t = useTexts(inspectionTexts);
  const format = useFormat();
  const { from = '', to = '', teamId, employeeId } = values;
  const query = { from, to, ...(choosesPeople && (employeeId ? { employeeId } : { teamId })) };
  const { data } = useApiQuery(
    getInspectionWarnings,
    { query },
    { enabled: peopleQuery.safeParse(query).success },
  );
  if (!data) return null;

  const examples = {
    withoutPosition: data.withoutPosition.first.map(({ name }) => name),
    incompleteDays: data.incompleteDays.first.map(
      ({ name, date }) => `${name} (${format.date(date)})`,
    ),
  };
  const faults = (['withoutPosition', 'incompleteDays'] as const).map((kind) => {
    const { count } = data[kind];
    const names = examples[kind].slice(0, MOST_NAMED).join(', ') + (count > MOST_NAMED ? '…' : '.');
    return (
      count > 0 && (
        <Callout
          key={kind}
          tone="warning"
          title={t(kind, { count })}
          text={t(`${kind}Hint`, { names })}
        />
      )
    );
  });
  return (
    <>
      <LeftOut names={data.leftOut} />
      {faults}
    </>
  );
}
