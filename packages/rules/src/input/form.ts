import { mixed, object, type Schema, type TestConfig, type TestContext, ValidationError } from 'yup';

/** What typed text means: a value, perhaps with a doubt, or the cause of its refusal. */
export type Parsed<Value> =
  { value: Value; warning?: string; error?: undefined } | { value?: undefined; warning?: undefined; error: string };

/** Parses one field by its yup schema, which a form puts together with those of its other fields. */
export interface Parser<Value, Typed = string> {
  (typed: Typed): Parsed<Value>;
  schema: Schema<Value>;
}

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;
export type ParsedForm<Values> =
  { values: Values; errors?: undefined } | { values?: undefined; errors: FormErrors<Values> };

/** Starts a schema with the transform from what was typed to what is stored. Tests then refuse what it cannot mean. */
export const typedAs = <Value, Typed = string>(transform: (typed: Typed) => Value) =>
  mixed().nullable().transform(transform) as Schema as Schema<Value>;

/** A yup test of what was typed, which gives its objection or nothing. It is skipped where the field is left empty. */
export const refusing = <Typed = string>(
  objection: (typed: Typed, context: TestContext) => string | false | null | undefined,
): TestConfig => ({
  skipAbsent: true,
  test(_value, context) {
    const message = objection(context.originalValue, context);
    // As a function, since yup would fill in a ${…} that the operator typed.
    return !message || context.createError({ message: () => message });
  },
});

function validate<Value>(schema: Schema<Value>, typed: unknown, abortEarly: boolean) {
  try {
    return { value: schema.validateSync(typed, { abortEarly, disableStackTrace: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { error };
  }
}

export function parserOf<Value, Typed = string>(
  schema: Schema<Value>,
  doubtAbout?: (value: NonNullable<Value>, typed: Typed) => string | undefined,
): Parser<Value, NoInfer<Typed>> {
  function parse(typed: Typed): Parsed<Value> {
    const { value, error } = validate(schema, typed, true);
    if (error) return { error: error.message };
    return { value, warning: value === null || value === undefined ? undefined : doubtAbout?.(value, typed) };
  }
  return Object.assign(parse, { schema });
}

/** A field that is picked and not typed, and so cannot be wrong. */
export const picked = <Value>() => parserOf<Value, Value>(typedAs((value: Value) => value));

type Parsers = Record<string, { (typed: never): unknown; schema: Schema }>;
type TypedOf<Fields extends Parsers> = { [Name in keyof Fields]: Parameters<Fields[Name]>[0] };
type ValuesOf<Fields extends Parsers> = { [Name in keyof Fields]: Fields[Name]['schema']['__outputType'] };

/** Declares a form's rules once. The result parses all its fields and gives the first error of each. */
export function defineForm<Fields extends Parsers>(parsers: Fields) {
  const shape = Object.fromEntries(Object.entries(parsers).map(([name, { schema }]) => [name, schema]));
  const schema = object(shape).noUnknown() as Schema as Schema<ValuesOf<Fields>>;

  return (typed: TypedOf<Fields>): ParsedForm<ValuesOf<Fields>> => {
    const { value, error } = validate(schema, typed, false);
    if (!error) return { values: value };
    const errors: Record<string, string> = {};
    for (const { path = '', message } of error.inner) errors[path] ??= message;
    return { errors: errors as FormErrors<ValuesOf<Fields>> };
  };
}
