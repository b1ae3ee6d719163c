import pencil from '@iconify-icons/mdi/pencil-outline';
import { clockEndpoints, type HardwareClock } from '@prumo/core/contracts/clocks/clocks';
import { hardwareClockIcon } from '../../../constants/screen-icons';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useClockImport, type ClockImport } from '../../../hooks/clocks/useClockImport';
import { useMember } from '../../../hooks/useMember';
import { useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { clockImportTexts } from '../../../locales/clocks/import';
import { ChooseFileCard, ImportTip } from '../../files/ImportParts';
import { FormSection } from '../../layouts/FormSection';
import { Page } from '../../layouts/Page';
import { Row } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { PageLink } from '../../navigation/PageLink';
import { ClockFacts } from './ClockFacts';
import { ClockLinks } from './ClockLinks';
import { FileReview } from './review/FileReview';

const tips = ['export', 'people', 'preview', 'again'] as const;

function ChooseFile({ clock, importing }: { clock: HardwareClock; importing: ClockImport }) {
  const t = useTexts(clockImportTexts);
  return (
    <Page>
      <ChooseFileCard
        importing={importing}
        texts={clockImportTexts}
        icon={hardwareClockIcon}
        title={clock.name}
        detail={useMember().branchName}
        secondary={
          <PageLink to="ClockEditor" params={{ id: clock.id }} icon={pencil} label={t('edit')} />
        }
      >
        <Row wrap justify="center" style={{ alignSelf: 'stretch', columnGap: 16, rowGap: 4 }}>
          <ClockFacts clock={clock} />
        </Row>
      </ChooseFileCard>
      <FormSection legend={t('howTo')}>
        {tips.map((tip) => (
          <ImportTip key={tip} text={t(`tip.${tip}`)} />
        ))}
      </FormSection>
      <ClockLinks />
    </Page>
  );
}

function Import({ clock }: { clock: HardwareClock }) {
  const importing = useClockImport(clock.id);
  const { current } = importing;
  // The key brings the result into view from its top.
  return current ? (
    <FileReview key={String(current.dryRun)} importing={importing} current={current} />
  ) : (
    <ChooseFile clock={clock} importing={importing} />
  );
}

export function ClockImportScreen() {
  const { id } = useParams<'ClockImport'>();
  const query = useApiQuery(clockEndpoints.get, { params: { id } });
  return <Loaded query={query}>{(clock) => <Import key={id} clock={clock} />}</Loaded>;
}
