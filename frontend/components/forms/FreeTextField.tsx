import { useTexts } from '../../hooks/useTexts';
import { readerTexts } from '../../locales/privacy/readers';
import { TextInput, type TextInputProps } from '../inputs/TextInput';
import { asField } from './asField';

export type Readers = Parameters<typeof readerTexts.t>[0];

function FreeTextInput({ readers, hint, ...input }: TextInputProps & { readers: Readers }) {
  const whoReads = useTexts(readerTexts)(readers);
  return <TextInput multiline {...input} hint={hint ? `${whoReads} ${hint}` : whoReads} />;
}

/** For someone's own words, which may tell of health or family. It says who will read them. */
export const FreeTextField = asField(FreeTextInput);
