import { useRef } from 'react';

import {
  defaultTemplate,
  defineForm,
  exampleJob,
  LANGUAGE_LABELS,
  MESSAGE_KINDS,
  parseTemplate,
  PLACEHOLDERS,
  renderMessage,
  STAGE_LABELS,
  t,
  templateOf,
  writtenTemplate,
} from '@parchi/rules';
import { Button, Card, Chip, ChipGroup, Field, Text } from '@parchi/widgets';

import { useKeptForm } from '../../hooks/useKeptForm';
import { useMutation } from '../../hooks/useMutation';
import { useNow } from '../../hooks/useNow';
import { useShop } from '../../hooks/useShop';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

const parseForm = defineForm({ template: parseTemplate });

export function TemplateScreen({ route }: ScreenProps<'Template'>) {
  const kind = MESSAGE_KINDS.find((known) => known === route.params.kind) ?? 'received';
  const shop = useShop();
  const form = useKeptForm(parseForm, { template: templateOf(shop, kind).text });
  const setTemplate = useMutation(recordsApi.endpoints.setTemplate);
  const field = form.field('template');
  const standard = defaultTemplate(shop.language, kind);
  const written = writtenTemplate(field.value, shop);
  const now = useNow();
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
        hint={t('Filled in {language}. A line whose placeholders have nothing to say is left out.', {
          language: LANGUAGE_LABELS[written.language],
        })}
        onSelectionChange={({ nativeEvent }) => (cursor.current = nativeEvent.selection.end)}
      />
      <ChipGroup label={t('Placeholders')}>
        {PLACEHOLDERS.map((name) => (
          <Chip key={name} label={`{${name}}`} onPress={() => insert(`{${name}}`)} />
        ))}
      </ChipGroup>
      <Card title={t('Preview, with an example job')}>
        <Text>{renderMessage(written, exampleJob(kind, shop, now, written.language), shop, now)}</Text>
      </Card>
      <Button label={t('Reset to default')} icon="restore" onPress={() => field.onChangeText(standard)} />
    </SettingsForm>
  );
}
