import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import check from '@iconify-icons/mdi/check-circle-outline';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import undo from '@iconify-icons/mdi/undo';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import type { Outcome } from '../../../services/treatment/sheet';
import { Fact } from '../../common/Fact';

const looks = {
  saving: { icon: cloudUpload, tone: 'neutral' },
  undoing: { icon: undo, tone: 'neutral' },
  saved: { icon: check, tone: 'success' },
  refused: { icon: alertCircle, tone: 'danger' },
} as const;

export function DayStatus({ outcome }: { outcome: Outcome }) {
  const t = useTexts(treatmentTexts);
  return (
    <Fact {...looks[outcome.state]} text={'text' in outcome ? outcome.text : t(outcome.state)} />
  );
}
