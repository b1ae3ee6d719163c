import accountSearch from '@iconify-icons/mdi/account-search-outline';
import { useMember } from '../../hooks/useMember';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { mirrorTexts } from '../../locales/hours/mirror';
import { RecordSelect } from '../choices/RecordSelect';
import { Page } from '../layouts/Page';
import { PageMessage } from '../layouts/States';

/** Lets a manager or an admin turn the screen to someone else's hours. */
export function PersonPicker({ employeeId }: { employeeId?: string }) {
  const t = useTexts(commonTexts);
  const screens = useScreens();
  if (!useMember().can('employees:list')) return null;
  return (
    <RecordSelect
      chip
      withInactive
      kind="employee"
      label={t('employee')}
      value={employeeId}
      onChange={(chosen) => screens.setParams({ employeeId: chosen })}
    />
  );
}

/** What an admin with no hours of their own sees first. */
export function ChoosePersonPage() {
  const t = useTexts(mirrorTexts);
  return (
    <Page>
      <PageMessage icon={accountSearch} title={t('choosePerson')} text={t('choosePersonHint')}>
        <PersonPicker />
      </PageMessage>
    </Page>
  );
}
