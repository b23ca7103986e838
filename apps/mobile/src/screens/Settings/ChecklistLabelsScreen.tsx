import { DEFAULT_CHECKLIST_LABELS, defineForm, parseChecklistLabel, t } from '@parchi/rules';
import { Field, Text } from '@parchi/widgets';

import { useForm } from '../../hooks/useForm';
import { useShop } from '../../hooks/useShop';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

const NAMES = DEFAULT_CHECKLIST_LABELS.map((_label, index) => `item${index + 1}`);
const byName = <Value,>(valueAt: (index: number) => Value) =>
  Object.fromEntries(NAMES.map((name, index) => [name, valueAt(index)]));
const parseLabels = defineForm(byName(() => parseChecklistLabel));

export function ChecklistLabelsScreen() {
  const { checklistLabels } = useShop();
  const form = useForm(
    parseLabels,
    byName((index) => checklistLabels[index] ?? ''),
  );
  const [updateShop] = recordsApi.useUpdateShopMutation();
  return (
    <SettingsForm
      title={t('Checklist')}
      form={form}
      store={(labels) => updateShop({ checklistLabels: Object.values(labels) })}
    >
      <Text tone="secondary">{t('New jobs use these labels. Earlier jobs keep theirs.')}</Text>
      {NAMES.map((name, index) => (
        <Field
          key={name}
          {...form.field(name)}
          label={t('Item {number}', { number: index + 1 })}
          onSubmitEditing={() => form.focus(NAMES[index + 1])}
        />
      ))}
    </SettingsForm>
  );
}
