import { reportKinds, reportOutlines, type ReportKind } from '@prumo/core/rules/reports/kinds';
import { useLayout } from '../../../hooks/useLayout';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { reportTexts } from '../../../locales/reports/reports';
import { useLanguage } from '../../../stores/preferences';
import { Segments } from '../../choices/Segments';
import { Select } from '../../choices/Select';

export function KindChoice({ kind }: { kind: ReportKind }) {
  const t = useTexts(reportTexts);
  const language = useLanguage();
  const screens = useScreens();
  const Choice = useLayout().roomy ? Segments : Select;
  return (
    <Choice
      label={t('kind')}
      value={kind}
      onChange={(chosen) => screens.setParams({ kind: chosen })}
      options={reportKinds.map((value) => ({
        value,
        label: reportOutlines[value].name[language],
        description: t(`about.${value}`),
      }))}
    />
  );
}
