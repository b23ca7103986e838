import type { AnyObjectSchema, InferType, Schema } from 'yup';

/**
 * Gives a stored object in today's shape. A part that is missing, or that an earlier release shaped otherwise, takes
 * its default and the rest is kept.
 */
export function withDefaults<Shape extends AnyObjectSchema>(schema: Shape, stored: unknown): InferType<Shape> {
  const parts: Record<string, unknown> = Object(stored);
  const entries = Object.entries(schema.fields as Record<string, Schema>).map(([name, part]) => {
    const value = part.cast(parts[name], { assert: false, stripUnknown: true });
    return [name, part.isValidSync(value, { strict: true }) ? value : part.getDefault()];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
