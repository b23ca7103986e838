import { useRef } from 'react';

import {
  defaultTemplate,
  defineForm,
  formatJobNumber,
  MESSAGE_KINDS,
  type MessageKind,
  type MessageSubject,
  parseTemplate,
  PLACEHOLDERS,
  renderMessage,
  type Shop,
  STAGE_LABELS,
  t,
  templateOf,
} from '@parchi/rules';
import { Button, Card, Chip, ChipGroup, Field, Text } from '@parchi/widgets';

import { useForm } from '../../hooks/useForm';
import { useShop } from '../../hooks/useShop';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

const parseForm = defineForm({ template: parseTemplate });

const exampleJob = (shop: Shop, kind: MessageKind): MessageSubject => ({
  jobNumber: formatJobNumber(shop.jobPrefix, 42),
  customerName: t('Asha Verma'),
  brand: 'Samsung',
  model: 'Galaxy M31',
  problem: t('Broken screen'),
  status: kind === 'cancelled' ? kind : 'in_repair',
  estimatedCost: 200_000,
  paid: 50_000,
  checklist: shop.checklists.phone.map((item, position) => ({
    ...item,
    state: position === 2 ? 'faulty' : 'ok',
    note: '',
  })),
});

export function TemplateScreen({ route }: ScreenProps<'Template'>) {
  const kind = MESSAGE_KINDS.find((known) => known === route.params.kind) ?? 'received';
  const shop = useShop();
  const form = useForm(parseForm, { template: templateOf(shop, kind) });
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
        label={t('Template')}
        multiline
        onSelectionChange={({ nativeEvent }) => (cursor.current = nativeEvent.selection.end)}
      />
      <ChipGroup label={t('Placeholders')}>
        {PLACEHOLDERS.map((name) => (
          <Chip key={name} label={`{${name}}`} onPress={() => insert(`{${name}}`)} />
        ))}
      </ChipGroup>
      <Card title={t('Preview, with an example job')}>
        <Text>{renderMessage(field.value, exampleJob(shop, kind), shop)}</Text>
      </Card>
      <Button label={t('Reset to default')} icon="restore" onPress={() => field.onChangeText(standard)} />
    </SettingsForm>
  );
}
