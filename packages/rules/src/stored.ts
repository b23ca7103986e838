import type { AnyObjectSchema, AnySchema, InferType, Schema } from 'yup';

/** A stored value, or its default where it does not fit. */
export function orDefault<Part extends AnySchema>(schema: Part, stored: unknown): InferType<Part> {
  const value = schema.cast(stored, { assert: false, stripUnknown: true });
  return schema.isValidSync(value, { strict: true }) ? value : schema.getDefault();
}

/**
 * Gives a stored object in today's shape. A part that is missing, or that an earlier release shaped otherwise, takes
 * its default and the rest is kept.
 */
export function withDefaults<Shape extends AnyObjectSchema>(schema: Shape, stored: unknown): InferType<Shape> {
  const parts: Record<string, unknown> = Object(stored);
  const entries = Object.entries(schema.fields as Record<string, Schema>).map(([name, part]) => [
    name,
    orDefault(part, parts[name]),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
