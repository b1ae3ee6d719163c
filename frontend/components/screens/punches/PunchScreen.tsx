import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import { useIsFocused } from '@react-navigation/native';
import { usePunchPermissions } from '../../../hooks/punches/usePunchPermissions';
import { useToday } from '../../../hooks/punches/useToday';
import { useHasWaited } from '../../../hooks/time/useHasWaited';
import { useNow } from '../../../hooks/time/useNow';
import { useMember } from '../../../hooks/useMember';
import { circumstancesAt } from '../../../services/punches/own-day';
import { NotAnEmployee } from '../../hours/NotAnEmployee';
import { Loading } from '../../layouts/States';
import { PermissionNeeded } from './PermissionNeeded';
import { PrivacyNotice } from './PrivacyNotice';
import { PunchPanel } from './PunchPanel';

/** A device that has never heard the company's rules waits this long for them. */
const RULES_PATIENCE_MS = 3 * SECOND_MS;

function EmployeePunch() {
  const { state, acceptNotice, askAgain } = usePunchPermissions();
  const { data: today, error } = useToday();
  const awaitsRules = !useHasWaited(RULES_PATIENCE_MS) && !today && !error;
  const now = useNow(MINUTE_MS);
  const rules = circumstancesAt(today, now);
  // Under another screen, the camera and the position must both be off.
  const inView = useIsFocused();

  if (state === 'notice') return <PrivacyNotice onContinue={acceptNotice} />;
  if (state === 'checking' || awaitsRules) return <Loading />;
  const hasCamera = state.camera === 'granted';
  if (state.location !== 'granted')
    return <PermissionNeeded of="location" at={now} onRetry={askAgain} />;
  if (!hasCamera && rules.parameters.photoRequired)
    return <PermissionNeeded of="camera" at={now} onRetry={askAgain} />;
  return (
    inView && (
      <PunchPanel today={today} rules={rules} hasCamera={hasCamera} isPrecise={state.isPrecise} />
    )
  );
}

export function PunchScreen() {
  return useMember().employeeId ? <EmployeePunch /> : <NotAnEmployee />;
}
