import filePdf from '@iconify-icons/mdi/file-pdf-box';
import {
  downloadFinalStatement,
  getFinalStatement,
  type FinalStatement,
} from '@prumo/core/contracts/employees/leavers';
import { describeFinalStatement } from '@prumo/core/rules/employees/final-statement';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useDownload } from '../../../hooks/api/useDownload';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { employeeTexts } from '../../../locales/employees/employees';
import { useLanguage } from '../../../stores/preferences';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { LabelledValue } from '../../common/Fact';
import { Heading, Text } from '../../common/Text';
import { UnsettledBanks } from '../../hours/UnsettledBanks';
import { Grid } from '../../layouts/Grid';
import { Page } from '../../layouts/Page';
import { Row } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { HoursLinks } from './HoursLinks';

function Statement({ statement }: { statement: FinalStatement }) {
  const t = useTexts(employeeTexts);
  const format = useFormat();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const pdf = useDownload(downloadFinalStatement);
  const { sections, cautions } = describeFinalStatement(statement, language);
  const { id, name, hiredOn } = statement.employee;
  return (
    <Page
      intro={t('statementIntro')}
      actions={
        <Button
          icon={filePdf}
          label={t('downloadPdf')}
          busy={pdf.busy}
          onPress={() => pdf.start({ params: { id } })}
        />
      }
    >
      <Card brand>
        <Heading variant="titleLarge" color={colors.onBrand}>
          {name}
        </Heading>
        <Text color={colors.onBrand}>
          {t('employedBetween', { from: format.date(hiredOn), to: format.date(statement.to) })}
        </Text>
      </Card>
      <Callout tone="warning" text={cautions.join('\n')} />
      <Grid minColumnWidth={320}>
        {sections.map(({ title, lines }) => (
          <Card key={title} style={{ flexGrow: 1 }}>
            <Heading>{title}</Heading>
            {lines.map(([label, value]) => (
              <LabelledValue key={label} label={label} value={value} />
            ))}
          </Card>
        ))}
      </Grid>
      {statement.bank.balanceMin > 0 && <Callout text={t('payCredit')} />}
      <UnsettledBanks month={statement.month} employeeId={id} />
      <Row wrap gap={4}>
        <HoursLinks employeeId={id} month={statement.month} />
      </Row>
    </Page>
  );
}

export function FinalStatementScreen() {
  const { id } = useParams<'FinalStatement'>();
  const query = useApiQuery(getFinalStatement, { params: { id } });
  return <Loaded query={query}>{(statement) => <Statement statement={statement} />}</Loaded>;
}
