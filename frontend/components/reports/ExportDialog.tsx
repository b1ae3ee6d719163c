import fileDelimited from '@iconify-icons/mdi/file-delimited-outline';
import fileExcel from '@iconify-icons/mdi/file-excel-outline';
import filePdf from '@iconify-icons/mdi/file-pdf-box';
import { screenIcons } from '../../constants/screen-icons';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { reportTexts } from '../../locales/reports/reports';
import { explainError } from '../../services/api/explain-error';
import { OptionCards } from '../choices/OptionCards';
import { Dialog } from '../modals/Dialog';

const icons = {
  xlsx: fileExcel,
  pdf: filePdf,
  csv: fileDelimited,
  afd: screenIcons.Inspection,
  payroll: screenIcons.Payroll,
};

export const tableFormats = ['xlsx', 'pdf', 'csv'] as const;

interface Props<Format> {
  formats: readonly Format[];
  format: Format;
  onChoose: (format: Format) => void;
  download: { busy: boolean; error: Error | null };
  onExport: () => void;
  onClose: () => void;
}

export function ExportDialog<Format extends keyof typeof icons>(props: Props<Format>) {
  const { formats, format, onChoose, download, onExport, onClose } = props;
  const t = useTexts(reportTexts);
  const wordsFor = (value: keyof typeof icons) => ({
    label: t(`as.${value}`),
    description: t(`about.${value}`),
  });
  return (
    <Dialog
      title={t('exportTitle')}
      action={{
        label: t(format === 'payroll' ? 'continue' : 'download'),
        busy: download.busy,
        onPress: onExport,
      }}
      failure={download.error ? explainError(download.error) : undefined}
      closeLabel={useTexts(commonTexts)('close')}
      onClose={onClose}
    >
      <OptionCards
        label={t('exportTitle')}
        value={format}
        onChange={onChoose}
        options={formats.map((value) => ({ value, icon: icons[value], ...wordsFor(value) }))}
      />
    </Dialog>
  );
}
