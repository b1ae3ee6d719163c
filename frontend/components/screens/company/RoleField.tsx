import calculator from '@iconify-icons/mdi/calculator-variant-outline';
import shield from '@iconify-icons/mdi/shield-account-outline';
import { outsideRoles } from '@prumo/core/rules/access';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { companyTexts } from '../../../locales/company/company';
import { OptionCards } from '../../choices/OptionCards';
import { asField } from '../../forms/asField';
import type { InputProps } from '../../inputs/InputFrame';

const icons = { accountant: calculator, admin: shield };

function RoleCards(props: InputProps<string>) {
  const t = useTexts(companyTexts);
  const common = useTexts(commonTexts);
  const options = outsideRoles.map((value) => ({
    value,
    icon: icons[value],
    label: common(`role.${value}`),
    description: t(`about.${value}`),
  }));
  return <OptionCards {...props} options={options} />;
}

/** The role of an outsider or of an API key. */
export const RoleField = asField(RoleCards);
