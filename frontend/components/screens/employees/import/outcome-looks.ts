import plus from '@iconify-icons/mdi/account-plus-outline';
import alert from '@iconify-icons/mdi/alert-circle-outline';
import equal from '@iconify-icons/mdi/equal';
import pencil from '@iconify-icons/mdi/pencil-outline';
import type { ImportOutcome } from '@prumo/core/contracts/employees/import';
import type { Tone } from '../../../../constants/theme';
import type { Glyph } from '../../../common/Icon';

export const outcomeLooks: Record<ImportOutcome, { icon: Glyph; tone: Tone }> = {
  created: { icon: plus, tone: 'success' },
  changed: { icon: pencil, tone: 'primary' },
  unchanged: { icon: equal, tone: 'neutral' },
  refused: { icon: alert, tone: 'danger' },
};
