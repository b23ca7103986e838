import { parseShopPhone, type ShopDetails, t } from '@parchi/rules';
import { Field } from '@parchi/widgets';

import type { Form } from '../hooks/useForm';

export function ShopFields({ form }: { form: Form<ShopDetails> }) {
  return (
    <>
      <Field
        {...form.field('name')}
        label={t('Shop name')}
        autoFocus={form.typed.name === ''}
        autoCapitalize="words"
        onSubmitEditing={() => form.focus('phone')}
      />
      <Field
        {...form.field('phone')}
        label={t('Shop phone')}
        inputMode="tel"
        warning={parseShopPhone(form.typed.phone).warning}
        onSubmitEditing={() => form.focus('address')}
      />
      <Field {...form.field('address')} label={t('Address')} multiline />
      <Field {...form.field('terms')} label={t('Terms')} multiline hint={t('Printed on each new job card.')} />
      <Field
        {...form.field('jobPrefix')}
        label={t('Job number prefix')}
        autoCapitalize="characters"
        autoCorrect={false}
        hint={t('Latin letters and digits, as in JOB-00001.')}
      />
    </>
  );
}
