import type { ReactNode } from 'react';

import { Button, Sheet, type Tone } from '@parchi/widgets';

interface Props {
  title: string;
  form: { changed: boolean };
  submit: { label: string; tone?: Tone; onPress: () => void };
  close: () => void;
  children: ReactNode;
}

/** A form with one button, in a sheet that asks before it drops what was typed. */
export function FormSheet({ title, form, submit, close, children }: Props) {
  return (
    <Sheet
      title={title}
      holdsInput={form.changed}
      onClose={() => close()}
      footer={<Button look="filled" {...submit} />}
    >
      {children}
    </Sheet>
  );
}
