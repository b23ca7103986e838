import { Field } from '@parchi/widgets';

export function SearchField(props: { value: string; onChangeText: (text: string) => void }) {
  return (
    <Field
      {...props}
      label="Search"
      placeholder="Name, phone, IMEI or job number"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
