import type { RequestType } from '@prumo/core/contracts/requests/requests';
import { reasonNameOf } from '@prumo/core/rules/requests/reason-names';
import { correctionReasons } from '@prumo/core/rules/requests/reason-settings';
import type { ReasonEffect } from '@prumo/core/rules/requests/reasons';
import { useReasons } from '../../hooks/requests/useReasons';
import { useReasonTerms } from '../../hooks/requests/useReasonTerms';
import { useLanguage } from '../../stores/preferences';
import type { Option } from '../choices/option';
import { Select } from '../choices/Select';
import type { SelectProps } from '../choices/SelectTrigger';
import { asField } from '../forms/asField';

type Props = SelectProps<string> & {
  type: RequestType;
  /** The person asks for themself. Nobody asks to be ruled unexcused, or suspended. */
  isOwn?: boolean;
  /** Only the reasons that have one of these. */
  effects?: readonly ReasonEffect[];
};

/** The reasons that a type of request can give, each with what it does. It works offline. */
function ReasonSelect({ type, isOwn, effects, ...select }: Props) {
  const language = useLanguage();
  const reasons = useReasons();
  const terms = useReasonTerms();
  const options: Option<string>[] =
    type === 'correction'
      ? correctionReasons.map((value) => ({ value, label: reasonNameOf(value, value, language) }))
      : reasons
          .filter(({ active, effect }) => active && !(isOwn && effect === 'unexcused'))
          .filter(({ effect }) => !effects || effects.includes(effect))
          .map((reason) => ({
            value: reason.id,
            label: reason.name,
            description: terms.all(reason),
          }));
  const chosen = options.find(({ value }) => value === select.value);
  return <Select hint={chosen?.description} {...select} options={options} />;
}

export const ReasonField = asField(ReasonSelect);
