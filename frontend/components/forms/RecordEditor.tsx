import type { LateRules } from '@prumo/core/contracts/agreements/differences';
import type { Endpoint } from '@prumo/core/contracts/endpoint';
import { useLayoutEffect, type ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useApiMutation } from '../../hooks/api/useApi';
import { useOpened, type Opened } from '../../hooks/api/useOpened';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useCheckedMutation } from '../../hooks/previews/useCheckedMutation';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useGoBack, useParams, useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { notify } from '../../stores/notices';
import { Callout } from '../common/Callout';
import { Loaded } from '../layouts/States';
import { EffectDialog } from '../previews/EffectDialog';
import { ActiveToggle, type DeactivationTexts } from './ActiveToggle';
import { FormPage } from './FormPage';

interface StoredRecord {
  id: string;
  active: boolean;
}

type Answering<Item> = Endpoint & { response: ZodType<Item> };

interface Props<Item, Input extends FieldValues, Output> {
  endpoints: Record<'get' | 'create' | 'update', Answering<Item>>;
  schema: ZodType<Output, Input>;
  /** The header's title while the record is new. */
  newTitle: string;
  /** What the form starts with: the record's values, or a new one's. */
  valuesOf: (record: NoInfer<Item> | undefined) => NoInfer<DefaultValues<Input>>;
  children: (
    form: SchemaForm<NoInfer<Input>, NoInfer<Output>>,
    record: NoInfer<Item> | undefined,
  ) => ReactNode;
  /** What stays in view above the button. */
  renderPinned?: (form: SchemaForm<NoInfer<Input>, NoInfer<Output>>) => ReactNode;
  /** A change to any of these fields first shows who gains or loses by it. */
  changesHours?: readonly (keyof NoInfer<Output>)[];
  /** For a change whose closed months can be worked out too. */
  lateRulesOf?: (changes: Partial<NoInfer<Output>>, id: string) => LateRules | undefined;
  deactivation?: DeactivationTexts;
  /** Another screen deactivates the record, and tells what that means. */
  deactivatedElsewhere?: boolean;
  /** In place of going back to the list after creating. */
  onCreated?: (record: NoInfer<Item>) => void;
}

export function InactiveNotice({ record }: { record: StoredRecord | undefined }) {
  const t = useTexts(commonTexts);
  return record?.active === false && <Callout tone="warning" text={t('isInactive')} />;
}

function RecordForm<Item extends StoredRecord, Input extends FieldValues, Output extends object>({
  opened,
  ...props
}: Props<Item, Input, Output> & { opened: Opened<Item | undefined> }) {
  const { record } = opened;
  const t = useTexts(commonTexts);
  const goBack = useGoBack();
  const create = useApiMutation<Answering<unknown>>(props.endpoints.create);
  const update = useApiMutation<Answering<unknown>>(props.endpoints.update);
  const change = (body: object) => update.mutateAsync({ params: { id: record?.id }, body });
  const checked = useCheckedMutation<Answering<unknown>>(props.endpoints.update);
  const edit = (id: string, body: Partial<Output>) =>
    props.changesHours?.some((name) => name in body)
      ? checked.save({ params: { id }, body }, props.lateRulesOf?.(body, id))
      : change(body);

  const form = useEditForm({
    schema: props.schema,
    opened,
    valuesOf: props.valuesOf,
    async onSave(changes, body) {
      const saved = await (record ? edit(record.id, changes) : create.mutateAsync({ body }));
      if (!saved) return;
      notify(t(record ? 'saved' : 'created'));
      if (!record && props.onCreated) props.onCreated(saved as Item);
      else goBack();
    },
  });

  const statusAction = record && !props.deactivatedElsewhere && (
    <ActiveToggle
      active={record.active}
      setActive={(active) => change({ active })}
      texts={props.deactivation}
    />
  );
  return (
    <FormPage form={form} secondary={statusAction} pinned={props.renderPinned?.(form)}>
      {!props.deactivatedElsewhere && <InactiveNotice record={record} />}
      {props.children(form, record)}
      <EffectDialog question={checked.question} />
    </FormPage>
  );
}

const NEW_RECORD = { record: undefined, readAgain: () => Promise.resolve(undefined) };

interface OpenedProps<Item> {
  endpoint: Answering<Item>;
  newTitle: string;
  children: (opened: Opened<NoInfer<Item> | undefined>) => ReactNode;
}

/** Loads the record that the screen's `id` names. Without one, the record is new. */
export function OpenedRecord<Item>({ endpoint, newTitle, children }: OpenedProps<Item>) {
  const { id } = useParams<'TeamEditor'>();
  const screens = useScreens();
  const query = useOpened<Answering<unknown>>(endpoint, { params: { id } }, Boolean(id));
  useLayoutEffect(() => {
    if (!id) screens.setOptions({ title: newTitle });
  }, [id, screens, newTitle]);

  if (!id) return children(NEW_RECORD);
  return (
    <Loaded key={id} query={query}>
      {(opened) => children(opened as Opened<Item>)}
    </Loaded>
  );
}

/** The editor of an admin list: creates, or with the screen's `id` edits and deactivates. */
export const RecordEditor = <
  Item extends StoredRecord,
  Input extends FieldValues,
  Output extends object,
>(
  props: Props<Item, Input, Output>,
) => (
  <OpenedRecord endpoint={props.endpoints.get} newTitle={props.newTitle}>
    {(opened) => <RecordForm {...props} opened={opened} />}
  </OpenedRecord>
);
