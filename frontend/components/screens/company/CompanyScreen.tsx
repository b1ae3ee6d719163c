import pencil from '@iconify-icons/mdi/pencil-outline';
import {
  employerDetails,
  getCompany,
  updateCompany,
  type Company,
} from '@prumo/core/contracts/company/companies';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { describeIdsOf } from '@prumo/core/rules/tax-ids';
import { useState } from 'react';
import { radii } from '../../../constants/theme';
import { useApiMutation, useApiQuery } from '../../../hooks/api/useApi';
import { useOpened } from '../../../hooks/api/useOpened';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useTexts } from '../../../hooks/useTexts';
import { companyTexts } from '../../../locales/company/company';
import { setupTexts } from '../../../locales/company/setup';
import { IconButton } from '../../common/Button';
import { Card } from '../../common/Card';
import { Heading, Text } from '../../common/Text';
import { TextField } from '../../forms/fields';
import { Grid } from '../../layouts/Grid';
import { Page } from '../../layouts/Page';
import { Row } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { EditDialog } from '../../modals/EditDialog';
import { ApiKeys } from '../api-keys/ApiKeys';
import { AccessPolicy } from './AccessPolicy';
import { Admins } from './Admins';
import { Branches } from './Branches';

function DetailsDialog({ isPerson, onClose }: { isPerson: boolean; onClose: () => void }) {
  const setup = useTexts(setupTexts);
  const update = useApiMutation(updateCompany);
  return (
    <EditDialog
      title={useTexts(companyTexts)('editDetails')}
      query={useOpened(getCompany, {})}
      schema={employerDetails}
      valuesOf={(company) => company}
      onSave={(body) => update.mutateAsync({ body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text tone="neutral">{setup('intro')}</Text>
          <TextField form={form} name="name" label={setup(isPerson ? 'personName' : 'legalName')} />
          <TextField form={form} name="address" label={setup('address')} />
          {isPerson && (
            <TextField
              form={form}
              name="caepf"
              label={setup('caepf')}
              hint={setup('caepfHint')}
              mask="caepf"
            />
          )}
          <TextField
            form={form}
            name="cno"
            label={setup('cno')}
            hint={setup('cnoHint')}
            mask="cno"
          />
          <TextField
            form={form}
            name="nickname"
            label={setup('nickname')}
            hint={setup('nicknameHint')}
          />
        </>
      )}
    </EditDialog>
  );
}

function Details({ company }: { company: Company }) {
  const t = useTexts(companyTexts);
  const setup = useTexts(setupTexts);
  const { colors } = useAppTheme();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Grid minColumnWidth={320}>
        <Card brand style={{ flexGrow: 1, gap: 4 }}>
          <Row style={{ marginTop: -8, marginRight: -8 }}>
            <Heading fill variant="titleLarge" color={colors.onBrand}>
              {branchNameOf(company)}
            </Heading>
            <IconButton
              icon={pencil}
              color={colors.onBrand}
              label={t('editDetails')}
              onPress={() => setEditing(true)}
            />
          </Row>
          {company.nickname && <Text color={colors.onBrand}>{company.name}</Text>}
          <Text color={colors.onBrand}>{describeIdsOf(company)}</Text>
          <Text color={colors.onBrand}>{company.address}</Text>
          <Text color={colors.onBrand}>{setup(`zone.${company.timezone}`)}</Text>
        </Card>
        <Card
          style={{
            flexGrow: 1,
            justifyContent: 'center',
            gap: 4,
            padding: 20,
            borderRadius: radii.dialog,
          }}
        >
          <Heading>{t('code')}</Heading>
          <Text selectable variant="headlineMedium" tone="primary" style={{ letterSpacing: 3 }}>
            {company.code}
          </Text>
          <Text tone="neutral">{t('codeHint')}</Text>
        </Card>
      </Grid>
      {editing && <DetailsDialog isPerson={!company.cnpj} onClose={() => setEditing(false)} />}
    </>
  );
}

export function CompanyScreen() {
  const t = useTexts(companyTexts);
  return (
    <Loaded query={useApiQuery(getCompany, {})}>
      {(company) => (
        <Page intro={t('intro')}>
          <Details company={company} />
          <Branches />
          <Admins />
          <AccessPolicy />
          <ApiKeys />
        </Page>
      )}
    </Loaded>
  );
}
