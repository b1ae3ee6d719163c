import bluetooth from '@iconify-icons/mdi/bluetooth';
import printerIcon from '@iconify-icons/mdi/printer-outline';
import type { TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSendSlip } from '../../../../hooks/terminals/usePrinting';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { terminalSettingsTexts } from '../../../../locales/terminals/device-settings';
import { paperWidths, failureOf } from '../../../../services/devices/printer/printer';
import type { PaperWidth, Printer } from '../../../../services/devices/printer/printer';
import { testSlip } from '../../../../services/terminals/slips/slips';
import { notify } from '../../../../stores/notices';
import { useTerminalSettings } from '../../../../stores/terminal-settings';
import { Segments } from '../../../choices/Segments';
import { Avatar } from '../../../common/Avatar';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { FormSection } from '../../../layouts/FormSection';
import { Row, Stack } from '../../../layouts/Stack';
import { SpokenCallout } from '../device/TerminalNotices';
import { PrinterSearch } from './PrinterSearch';

interface Props {
  printer: Printer;
  config: TerminalConfig;
}

function PairedPrinter({ printer, config, name }: Props & { name: string }) {
  const t = useTexts(terminalSettingsTexts);
  const { paperWidth } = useTerminalSettings();
  const send = useSendSlip();
  const testPage = useMutation({
    mutationFn: () => send(testSlip(config)),
    onSuccess: () => notify(t('testPageSent')),
  });

  function unpair() {
    useTerminalSettings.setState({ pairedPrinter: null });
    void printer.disconnect();
  }

  return (
    <>
      <Row gap={12}>
        <Avatar icon={printerIcon} />
        <Stack fill gap={0}>
          <Text variant="titleMedium">{name}</Text>
          <Text tone="neutral">{t('paired')}</Text>
        </Stack>
        <Button mode="text" tone="danger" label={t('unpair')} onPress={unpair} />
      </Row>
      <Segments
        showLabel
        label={t('paperWidth')}
        value={String(paperWidth)}
        onChange={(width) =>
          useTerminalSettings.setState({ paperWidth: Number(width) as PaperWidth })
        }
        options={paperWidths.map((width) => ({
          value: String(width),
          label: t('millimetres', { width }),
        }))}
      />
      <SpokenCallout
        tone="danger"
        text={testPage.error && terminalDeviceTexts.t(`printer.${failureOf(testPage.error)}`)}
      />
      <Button
        mode="tonal"
        label={t('testPage')}
        busy={testPage.isPending}
        onPress={testPage.mutate}
      />
    </>
  );
}

export function PrinterSettings(props: Props) {
  const t = useTexts(terminalSettingsTexts);
  const { pairedPrinter } = useTerminalSettings();
  const [searching, setSearching] = useState(false);
  return (
    <FormSection legend={t('printer')}>
      {pairedPrinter ? (
        <PairedPrinter {...props} name={pairedPrinter.name} />
      ) : (
        <>
          <Text tone="neutral">{t('noPrinter')}</Text>
          <Button
            mode="tonal"
            icon={bluetooth}
            label={t('findPrinters')}
            onPress={() => setSearching(true)}
          />
        </>
      )}
      {searching && <PrinterSearch printer={props.printer} onClose={() => setSearching(false)} />}
    </FormSection>
  );
}
