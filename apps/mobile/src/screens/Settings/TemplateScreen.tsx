import { useRef } from 'react';

import {
  blankChecklist,
  defaultTemplate,
  defineForm,
  formatJobNumber,
  MESSAGE_KINDS,
  type MessageKind,
  type MessageSubject,
  PLACEHOLDERS,
  readTemplate,
  renderMessage,
  type Shop,
  STAGE_LABELS,
  templateOf,
  withLabels,
} from '@parchi/rules';
import { Action, Field, Panel, Pill, Pills, Words } from '@parchi/widgets';

import { useShop } from '../../hooks/useShop';
import { useTypedForm } from '../../hooks/useTypedForm';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

const readForm = defineForm({ template: readTemplate });

const exampleJob = (shop: Shop, kind: MessageKind): MessageSubject => ({
  jobNumber: formatJobNumber(shop.jobPrefix, 42),
  customerName: 'Asha Verma',
  brand: 'Samsung',
  model: 'Galaxy M31',
  problem: 'Broken screen',
  status: kind === 'estimate' ? 'in_repair' : kind,
  estimatedCost: 200_000,
  paid: 50_000,
  checklist: withLabels(
    blankChecklist().map((entry, position) => ({ ...entry, state: position === 2 ? 'faulty' : 'ok' })),
    shop.checklistLabels,
  ),
});

export function TemplateScreen({ route }: ScreenProps<'Template'>) {
  const kind = MESSAGE_KINDS.find((known) => known === route.params.kind) ?? 'received';
  const shop = useShop();
  const form = useTypedForm(readForm, { template: templateOf(shop, kind) });
  const [setTemplate] = recordsApi.useSetTemplateMutation();
  const field = form.field('template');
  const standard = defaultTemplate(shop, kind);
  const cursor = useRef<number>(undefined);

  function insert(placeholder: string) {
    const at = Math.min(cursor.current ?? Infinity, field.value.length);
    field.onChangeText(field.value.slice(0, at) + placeholder + field.value.slice(at));
    cursor.current = at + placeholder.length;
  }

  return (
    <SettingsForm
      title={STAGE_LABELS[kind]}
      form={form}
      store={({ template }) => setTemplate({ kind, template: template === standard ? null : template })}
    >
      <Field
        {...field}
        label="Template"
        multiline
        onSelectionChange={({ nativeEvent }) => (cursor.current = nativeEvent.selection.end)}
      />
      <Pills label="Placeholders">
        {PLACEHOLDERS.map((name) => (
          <Pill key={name} label={`{${name}}`} onPress={() => insert(`{${name}}`)} />
        ))}
      </Pills>
      <Panel title="Preview, with an example job">
        <Words>{renderMessage(field.value, exampleJob(shop, kind), shop)}</Words>
      </Panel>
      <Action label="Reset to default" icon="restore" onPress={() => field.onChangeText(standard)} />
    </SettingsForm>
  );
}
