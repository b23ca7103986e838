import type { CustomerListing } from '@parchi/records';
import { parseCustomer, parsePhone, phoneOf, t } from '@parchi/rules';
import { Field, useAsk } from '@parchi/widgets';

import { FormSheet } from '../../components/FormSheet';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useMutation } from '../../hooks/useMutation';
import { recordsApi } from '../../store/recordsApi';

import { detailOf } from './customerDetail';

interface Props {
  customer: CustomerListing;
  /** After a save, with the id that the customer now has. */
  close: (keptId?: string) => void;
}

export function EditCustomerSheet({ customer, close }: Props) {
  const ask = useAsk();
  const form = useForm(parseCustomer, { name: customer.name, phone: phoneOf(customer) });
  const correct = useMutation(recordsApi.endpoints.correctCustomer);

  const agreesToMerge = (other: CustomerListing, typedName: string) =>
    ask({
      title: t('Merge with {name}?', { name: other.name }),
      text: t(
        'This number is already that of {other} ({detail}). The two become one customer, {name}, with all their jobs. This cannot be undone.',
        { other: other.name, detail: detailOf(other), name: typedName === customer.name ? other.name : typedName },
      ),
      choices: { merge: t('Merge customers') },
      dismiss: t('Keep them apart'),
    });

  const submit = useAction(t('The customer was not changed'), async () => {
    const details = form.submit();
    if (!details) return;
    const correction = { id: customer.id, ...details };
    const { id, heldBy } = await correct(correction);
    if (!heldBy) return close(id);
    if (!(await agreesToMerge(heldBy, details.name))) return;
    close((await correct({ ...correction, mergeInto: heldBy.id })).id);
  });

  return (
    <FormSheet
      title={t('Edit customer')}
      form={form}
      submit={{ label: t('Save customer'), onPress: submit }}
      close={close}
    >
      <Field
        label={t('Name')}
        {...form.field('name')}
        hint={t('Earlier jobs keep the name that they were taken in with.')}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => form.focus('phone')}
      />
      <Field
        label={t('Phone')}
        {...form.field('phone')}
        warning={parsePhone(form.typed.phone).warning}
        inputMode="tel"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
