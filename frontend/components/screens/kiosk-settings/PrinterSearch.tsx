import { useMutation } from '@tanstack/react-query';
import { useNearbyPrinters } from '../../../hooks/terminal/usePrinting';
import { useTexts } from '../../../hooks/useTexts';
import { kioskTexts } from '../../../locales/terminal/kiosk';
import { terminalSettingsTexts } from '../../../locales/terminal/terminal-settings';
import { troubleOf } from '../../../services/devices/printer/printer';
import type { Printer, PrinterAddress } from '../../../services/devices/printer/printer';
import { useTerminalSettings } from '../../../stores/terminal-settings';
import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import { Loading } from '../../layouts/States';
import { Dialog } from '../../modals/Dialog';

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
  const trouble = pairing.error ? troubleOf(pairing.error) : scan.trouble;

  return (
    <Dialog
      title={t('findPrinters')}
      failure={trouble && kioskTexts.t(`printer.${trouble}`)}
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
      {!scan.trouble && <Loading />}
    </Dialog>
  );
}
