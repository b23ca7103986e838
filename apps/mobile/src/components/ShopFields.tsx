import { parsePhone, type ShopDetails } from '@parchi/rules';
import { Field } from '@parchi/widgets';

import type { useTypedForm } from '../hooks/useTypedForm';

export function ShopFields({ form }: { form: ReturnType<typeof useTypedForm<ShopDetails>> }) {
  return (
    <>
      <Field
        {...form.field('name')}
        label="Shop name"
        autoFocus={form.typed.name === ''}
        autoCapitalize="words"
        onSubmitEditing={() => form.focus('phone')}
      />
      <Field
        {...form.field('phone')}
        label="Shop phone"
        inputMode="tel"
        warning={parsePhone(form.typed.phone).warning}
        onSubmitEditing={() => form.focus('address')}
      />
      <Field {...form.field('address')} label="Address" multiline />
      <Field {...form.field('terms')} label="Terms" multiline hint="Printed on each new job card." />
      <Field
        {...form.field('jobPrefix')}
        label="Job number prefix"
        autoCapitalize="characters"
        autoCorrect={false}
        hint="Latin letters and digits, as in JOB-00001."
      />
    </>
  );
}
