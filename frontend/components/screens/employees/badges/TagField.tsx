import nfc from '@iconify-icons/mdi/nfc-variant';
import { useTagReader } from '../../../../hooks/terminals/useTagReader';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { badgeTexts } from '../../../../locales/employees/badges';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { asField } from '../../../forms/asField';
import { TextInput, type TextInputProps } from '../../../inputs/TextInput';

/** A tag's serial number: read by the phone, or typed by a person or a USB reader. */
function TagInput(props: TextInputProps) {
  const t = useTexts(badgeTexts);
  const common = useTexts(commonTexts);
  const reader = useTagReader({ prompt: t('holdTag'), onTag: props.onChange });
  return (
    <>
      <TextInput
        {...props}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        action={
          reader.state === 'absent'
            ? undefined
            : { icon: nfc, tone: 'primary', label: t('readTag'), onPress: reader.readOne }
        }
      />
      {reader.asked && (
        <Callout icon={nfc} text={t(reader.state === 'on' ? 'holdTag' : 'nfcOff')}>
          <Button mode="text" label={common('cancel')} onPress={reader.cancel} />
        </Callout>
      )}
    </>
  );
}

export const TagField = asField(TagInput);
