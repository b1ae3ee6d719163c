import fileDelimited from '@iconify-icons/mdi/file-delimited-outline';
import fileExcel from '@iconify-icons/mdi/file-excel-outline';
import { exportAfdExtract } from '@prumo/core/contracts/inspection/inspection';
import { exportReport, type Report } from '@prumo/core/contracts/reports/reports';
import { useState } from 'react';
import { screenIcons } from '../../../constants/screen-icons';
import { useDownload } from '../../../hooks/api/useDownload';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { reportTexts } from '../../../locales/reports/reports';
import { explainError } from '../../../services/api/explain-error';
import { OptionCards } from '../../choices/OptionCards';
import { Dialog } from '../../modals/Dialog';

const choices = [
  { value: 'xlsx', icon: fileExcel },
  { value: 'csv', icon: fileDelimited },
  { value: 'afd', icon: screenIcons.Inspection },
  { value: 'payroll', icon: screenIcons.Payroll },
] as const;

interface Props {
  report: Report;
  teamId: string | undefined;
  onClose: () => void;
}

export function ExportDialog({ report: { kind, month, from, to }, teamId, onClose }: Props) {
  const t = useTexts(reportTexts);
  const screens = useScreens();
  const [format, setFormat] = useState<(typeof choices)[number]['value']>('xlsx');
  const table = useDownload(exportReport, { showsError: true });
  const extract = useDownload(exportAfdExtract, { showsError: true });
  const { busy, error } = format === 'afd' ? extract : table;

  function onPress() {
    if (format === 'afd') return extract.start({ query: { from, to, teamId } });
    if (format !== 'payroll')
      return table.start({ params: { kind }, query: { month, teamId, format } });
    onClose();
    screens.navigate('Payroll', { month, teamId });
  }

  return (
    <Dialog
      title={t('exportTitle')}
      action={{ label: t(format === 'payroll' ? 'continue' : 'download'), busy, onPress }}
      failure={error ? explainError(error) : undefined}
      closeLabel={useTexts(commonTexts)('close')}
      onClose={onClose}
    >
      <OptionCards
        label={t('exportTitle')}
        value={format}
        onChange={setFormat}
        options={choices.map((choice) => ({
          ...choice,
          label: t(`as.${choice.value}`),
          description: t(`about.${choice.value}`),
        }))}
      />
    </Dialog>
  );
}
