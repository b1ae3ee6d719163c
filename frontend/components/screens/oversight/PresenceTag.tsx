import accountCheck from '@iconify-icons/mdi/account-check-outline';
import accountOff from '@iconify-icons/mdi/account-off-outline';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import beach from '@iconify-icons/mdi/beach';
import clock from '@iconify-icons/mdi/clock-outline';
import coffee from '@iconify-icons/mdi/coffee-outline';
import fileCheck from '@iconify-icons/mdi/file-check-outline';
import home from '@iconify-icons/mdi/home-outline';
import logout from '@iconify-icons/mdi/logout';
import type { PresenceState } from '@prumo/core/rules/oversight/presence';
import { useTexts } from '../../../hooks/useTexts';
import { dashboardTexts } from '../../../locales/oversight/dashboard';
import { Tag } from '../../common/Tag';

export const presenceLooks = {
  present: { icon: accountCheck, tone: 'success' },
  on_break: { icon: coffee, tone: 'primary' },
  not_due: { icon: clock, tone: 'neutral' },
  left: { icon: logout, tone: 'neutral' },
  absent: { icon: accountOff, tone: 'danger' },
  off: { icon: home, tone: 'neutral' },
  vacation: { icon: beach, tone: 'neutral' },
  on_leave: { icon: fileCheck, tone: 'neutral' },
  not_started: { icon: accountPlus, tone: 'neutral' },
} as const;

export function PresenceTag({ state }: { state: PresenceState }) {
  return <Tag label={useTexts(dashboardTexts)(`state.${state}`)} {...presenceLooks[state]} />;
}
