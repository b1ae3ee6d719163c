import { useParams, useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { RecordSelect } from './RecordSelect';

/** Keeps the chosen team in the screen's address. */
export function TeamFilter(overrides: {
  value?: string;
  withInactive?: boolean;
  onChange?: (teamId: string) => void;
}) {
  const t = useTexts(commonTexts);
  const screens = useScreens();
  return (
    <RecordSelect
      chip
      kind="team"
      label={t('team')}
      noneLabel={t('allTeams')}
      value={useParams<'Dashboard'>().teamId}
      onChange={(teamId) => screens.setParams({ teamId: teamId || undefined })}
      {...overrides}
    />
  );
}
