import fc, { type Arbitrary } from "fast-check";

const EDGE_CASE_TEXTS = [
  ...["", " ", "\0", "a\r\nb", "null", "true", "__proto__", "constructor", "toString", "a/b", "%", "'", "<b>"],
  ...["0", "-1", "1.5", "1e999", "NaN", "9007199254740993", "🪂".repeat(60), "x".repeat(201), "x".repeat(2_001)],
  ...["2027-02-30", "0000-01-01", "9999-12-31", "0000-01-01T00:00", "9999-12-31T23:59", "2027-03-28T02:30"],
];

/** Text that a field is unlikely to expect. */
export const badTextArbitrary: Arbitrary<string> = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_CASE_TEXTS), weight: 3 },
  { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
);

export interface FieldChange {
  /** Selects a field, modulo their number. */
  fieldIndex: number;
  operation: "replace" | "omit" | "repeat" | "nest";
  text: string;
}

export const fieldChangesArbitrary: Arbitrary<FieldChange[]> = fc.array(
  fc.record({
    fieldIndex: fc.noBias(fc.nat(1_000)),
    operation: fc.constantFrom("replace", "replace", "replace", "omit", "repeat", "nest"),
    text: badTextArbitrary,
  }),
  { maxLength: 2 },
);

export type Field<Value> = [name: string, value: Value | string];

/** Changes few fields of a valid form or query, so that the request gets past the checks of the others. */
export function applyFieldChanges<Value>(fields: Field<Value>[], changes: FieldChange[]): Field<Value>[] {
  return changes.reduce((changedFields, { fieldIndex, operation, text }) => {
    const index = fieldIndex % changedFields.length;
    const field = changedFields[index];
    if (!field) return changedFields;
    const [name] = field;
    const replacements: Record<FieldChange["operation"], Field<Value>[]> = {
      replace: [[name, text]],
      omit: [],
      repeat: [field, [name, text]],
      nest: [[`${name}[${text}]`, text]],
    };
    return changedFields.toSpliced(index, 1, ...replacements[operation]);
  }, fields);
}
