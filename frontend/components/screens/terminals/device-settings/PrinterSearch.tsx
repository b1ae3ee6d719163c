import { useMutation } from '@tanstack/react-query';
import { useNearbyPrinters } from '../../../../hooks/terminals/usePrinting';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { terminalSettingsTexts } from '../../../../locales/terminals/device-settings';
import { failureOf } from '../../../../services/devices/printer/printer';
import type { Printer, PrinterAddress } from '../../../../services/devices/printer/printer';
import { useTerminalSettings } from '../../../../stores/terminal-settings';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { Loading } from '../../../layouts/States';
import { Dialog } from '../../../modals/Dialog';

export function PrinterSearch({ printer, onClose }: { printer: Printer; onClose: () => void }) {
  const t = useTexts(terminalSettingsTexts);
  const pairing = useMutation({
    mutationFn: ({ id }: PrinterAddress) => printer.pair(id),
    onSuccess(_, pairedPrinter) {
      useTerminalSettings.setState({ pairedPrinter });
      onClose();
    },
  });
  const scan = useNearbyPrinters(printer, !pairing.isPending);
  const failure = pairing.error ? failureOf(pairing.error) : scan.failure;

  return (
    <Dialog
      title={t('findPrinters')}
      failure={failure && terminalDeviceTexts.t(`printer.${failure}`)}
      onClose={onClose}
    >
      <Text variant="bodyLarge">{t('searching')}</Text>
      {scan.nearby.map((found) => (
        <Button
          key={found.id}
          mode="outlined"
          label={found.name}
          disabled={pairing.isPending}
          onPress={() => pairing.mutate(found)}
        />
      ))}
      {!scan.failure && <Loading />}
    </Dialog>
  );
}
