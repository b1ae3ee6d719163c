import certificateIcon from '@iconify-icons/mdi/certificate-outline';
import codeTags from '@iconify-icons/mdi/code-tags';
import fileSign from '@iconify-icons/mdi/file-sign';
import registered from '@iconify-icons/mdi/registered-trademark';
import { getCompliance, type Compliance } from '@prumo/core/contracts/inspection/compliance';
import { formatCnpj, formatCpf } from '@prumo/core/rules/tax-ids';
import { PRODUCT_NAME } from '../../../constants/brand';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { complianceTexts } from '../../../locales/inspection/compliance';
import { Callout } from '../../common/Callout';
import { LabelledValue } from '../../common/Fact';
import type { TagProps } from '../../common/Tag';
import { Page } from '../../layouts/Page';
import { Stack } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { StatusCard } from './StatusCard';

const CPF_LENGTH = 11;

function certificateStateOf({ certificate }: Compliance) {
  if (!certificate) return 'missing';
  if (certificate.status !== 'valid') return certificate.status;
  return certificate.icpBrasil ? 'set' : 'untrusted';
}

function CertificateCard(compliance: Compliance) {
  const t = useTexts(complianceTexts);
  const format = useFormat();
  const { certificate } = compliance;
  const state = certificateStateOf(compliance);
  const alarm = state === 'out_of_date' ? 'danger' : 'warning';
  return (
    <StatusCard
      icon={certificateIcon}
      title={t('certificate')}
      status={{
        label: t(`state.${state}`, { count: certificate?.daysLeft ?? 0 }),
        tone: state === 'set' ? 'success' : alarm,
      }}
      text={t(`certificate.${state}`)}
    >
      {certificate && (
        <>
          <LabelledValue label={t('holder')} value={certificate.subject} />
          <LabelledValue label={t('issuer')} value={certificate.issuer} />
          <LabelledValue label={t('expires')} value={format.dateTime(certificate.expiresAt)} />
        </>
      )}
    </StatusCard>
  );
}

function Checklist(compliance: Compliance) {
  const t = useTexts(complianceTexts);
  const { gaps, inpiNumber, developer, programVersion } = compliance;
  const statusOf = (setting: unknown): TagProps =>
    setting
      ? { label: t('state.set'), tone: 'success' }
      : { label: t('state.missing'), tone: 'warning' };
  const isPerson = developer?.taxId.length === CPF_LENGTH;
  return (
    <Stack>
      {gaps.length > 0 ? (
        <Callout tone="warning" title={t('gaps', { count: gaps.length })} text={t('gapsText')} />
      ) : (
        <Callout tone="success" text={t('allSet')} />
      )}
      <CertificateCard {...compliance} />
      <StatusCard
        icon={registered}
        title={t('inpi')}
        status={statusOf(inpiNumber)}
        text={t(inpiNumber ? 'inpi.set' : 'inpi.missing')}
      >
        <LabelledValue label={t('program')} value={`${PRODUCT_NAME} ${programVersion}`} />
        {inpiNumber ? <LabelledValue label={t('number')} value={inpiNumber} /> : null}
      </StatusCard>
      <StatusCard
        icon={codeTags}
        title={t('developer')}
        status={statusOf(developer)}
        text={t(developer ? 'developer.set' : 'developer.missing')}
      >
        {developer && (
          <>
            <LabelledValue label={t('name')} value={developer.name} />
            <LabelledValue
              label={isPerson ? 'CPF' : 'CNPJ'}
              value={(isPerson ? formatCpf : formatCnpj)(developer.taxId)}
            />
            <LabelledValue label={t('email')} value={developer.email} />
          </>
        )}
      </StatusCard>
      <StatusCard
        icon={fileSign}
        title={t('attestation')}
        status={{ label: t('state.outside'), tone: 'neutral' }}
        text={t('attestationText')}
      />
    </Stack>
  );
}

export function ComplianceScreen() {
  const t = useTexts(complianceTexts);
  return (
    <Page intro={t('intro')}>
      <Loaded query={useApiQuery(getCompliance, {})}>
        {(compliance) => <Checklist {...compliance} />}
      </Loaded>
    </Page>
  );
}
