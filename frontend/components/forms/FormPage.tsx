import type { ReactNode } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ActionBar, MainAction } from '../layouts/ActionBar';
import { Page, type PageProps } from '../layouts/Page';
import { Row, Stack } from '../layouts/Stack';
import { UnsavedGuard } from './UnsavedGuard';

interface Submittable {
  submit: () => void;
  busy: boolean;
  unsaved: boolean;
  failure: string | undefined;
}

type Props = PageProps & {
  form: Submittable;
  submitLabel?: string;
  /** A quieter button beside the main one. */
  secondary?: ReactNode;
  /** Stays in view above the button, such as a live preview. */
  pinned?: ReactNode;
  /** Stays in view beside the fields. */
  aside?: ReactNode;
};

/** A form whose button stays in view under the scrolling fields, also above the keyboard. */
export function FormPage({ form, submitLabel, secondary, pinned, aside, ...page }: Props) {
  const t = useTexts(commonTexts);
  return (
    <>
      <Row fill gap={0} align="stretch">
        <Stack fill>
          <Page {...page} />
        </Stack>
        {aside}
      </Row>
      <ActionBar width={aside ? 'full' : page.width}>
        {pinned}
        <Callout tone="danger" text={form.failure} />
        <Row wrap>
          {secondary}
          <MainAction label={submitLabel ?? t('save')} busy={form.busy} onPress={form.submit} />
        </Row>
      </ActionBar>
      <UnsavedGuard unsaved={form.unsaved} />
    </>
  );
}

/** The foot of a short form that sits in a card or a field set. */
export const SubmitButton = ({ form, label }: { form: Submittable; label: string }) => (
  <>
    <Callout tone="danger" text={form.failure} />
    <Button label={label} busy={form.busy} onPress={form.submit} />
  </>
);
