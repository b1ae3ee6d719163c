import { BREACHES_TITLE } from '@prumo/core/rules/reports/breaches';
import { reportKinds, reportOutlines, type ReportKind } from '@prumo/core/rules/reports/kinds';
import { useLayout } from '../../../hooks/useLayout';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { reportTexts } from '../../../locales/reports/reports';
import { useLanguage } from '../../../stores/preferences';
import { Segments } from '../../choices/Segments';
import { Select } from '../../choices/Select';

const outlines = { ...reportOutlines, breaches: { name: BREACHES_TITLE } };
const choices = [...reportKinds, 'breaches'] as const;

export function KindChoice({ kind }: { kind: ReportKind | 'breaches' }) {
  const t = useTexts(reportTexts);
  const language = useLanguage();
  const screens = useScreens();
  const Choice = useLayout().roomy ? Segments : Select;
  return (
    <Choice
      label={t('kind')}
      value={kind}
      onChange={(chosen) => screens.setParams({ kind: chosen })}
      options={choices.map((value) => ({
        value,
        label: outlines[value].name[language],
        description: t(`about.${value}`),
      }))}
    />
  );
}
