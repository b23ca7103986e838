import { mixed, object, ValidationError } from 'yup';

/** What typed text means: a value, perhaps with a doubt, or the cause of its refusal. */
export type Parsed<Value> =
  { value: Value; warning?: string; error?: undefined } | { value?: undefined; warning?: undefined; error: string };
export type Parser<Value> = (typed: string) => Parsed<Value>;

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;
export type ParsedForm<Values> =
  { values: Values; errors?: undefined } | { values?: undefined; errors: FormErrors<Values> };

const readable = mixed<Parsed<unknown>>().test(
  (reading, { createError }) => !reading?.error || createError({ message: () => reading.error }),
);

/** Declares a form's rules once. The result reads all its fields and reports every error together. */
export function defineForm<Values>(readers: { [Field in keyof Values]: Parser<Values[Field]> }) {
  const fields = Object.keys(readers) as (keyof Values & string)[];
  const byField = <Item>(make: (field: keyof Values & string) => Item) =>
    Object.fromEntries(fields.map((field) => [field, make(field)]));
  const schema = object(byField(() => readable));

  return (typed: Record<keyof Values, string>): ParsedForm<Values> => {
    const readings = byField((field) => readers[field](typed[field]));
    try {
      schema.validateSync(readings, { abortEarly: false, strict: true });
      return { values: byField((field) => readings[field]?.value) as Values };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return { errors: Object.fromEntries(error.inner.map(({ path, message }) => [path, message])) };
    }
  };
}
