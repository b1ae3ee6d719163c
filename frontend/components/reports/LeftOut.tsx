import { useTexts } from '../../hooks/useTexts';
import { reportTexts } from '../../locales/reports/reports';
import { Callout } from '../common/Callout';

export function LeftOut({ names = [] }: { names: string[] | undefined }) {
  const t = useTexts(reportTexts);
  const count = names.length;
  if (count === 0) return null;
  return (
    <Callout
      tone="warning"
      title={t('leftOut', { count })}
      text={t('leftOutWhy', { count, names: names.join(', ') })}
    />
  );
}
