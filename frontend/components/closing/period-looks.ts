import checkDecagram from '@iconify-icons/mdi/check-decagram-outline';
import lockOpen from '@iconify-icons/mdi/lock-open-variant-outline';
import lock from '@iconify-icons/mdi/lock-outline';

export const periodLooks = {
  open: { tone: 'neutral', icon: lockOpen },
  closed: { tone: 'primary', icon: lock },
  signed: { tone: 'success', icon: checkDecagram },
} as const;
