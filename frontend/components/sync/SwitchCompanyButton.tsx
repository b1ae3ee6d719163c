import swap from '@iconify-icons/mdi/swap-horizontal';
import { switchCompany } from '@prumo/core/contracts/auth/auth';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';

export function SwitchCompanyButton({ companyId, label }: { companyId: string; label: string }) {
  const { run, busy } = useAction(useSignIn(switchCompany));
  return (
    <Button
      mode="outlined"
      icon={swap}
      label={label}
      busy={busy}
      onPress={() => run({ body: { companyId } })}
    />
  );
}
