import { DEFAULT_CHECKLIST_LABELS, defineForm, parseChecklistLabel } from '@parchi/rules';
import { Field, Text } from '@parchi/widgets';

import { useShop } from '../../hooks/useShop';
import { useTypedForm } from '../../hooks/useTypedForm';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

const NAMES = DEFAULT_CHECKLIST_LABELS.map((_label, index) => `item${index + 1}`);
const byName = <Value,>(valueAt: (index: number) => Value) =>
  Object.fromEntries(NAMES.map((name, index) => [name, valueAt(index)]));
const parseLabels = defineForm<Record<string, string>>(byName(() => parseChecklistLabel));

export function ChecklistLabelsScreen() {
  const { checklistLabels } = useShop();
  const form = useTypedForm(
    parseLabels,
    byName((index) => checklistLabels[index] ?? ''),
  );
  const [updateShop] = recordsApi.useUpdateShopMutation();
  return (
    <SettingsForm
      title="Checklist"
      form={form}
      store={(labels) => updateShop({ checklistLabels: Object.values(labels) })}
    >
      <Text tone="secondary">New jobs use these labels. Earlier jobs keep theirs.</Text>
      {NAMES.map((name, index) => (
        <Field
          key={name}
          {...form.field(name)}
          label={`Item ${index + 1}`}
          onSubmitEditing={() => form.focus(NAMES[index + 1])}
        />
      ))}
    </SettingsForm>
  );
}
