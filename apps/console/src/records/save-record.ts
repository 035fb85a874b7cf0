import type { EditableFields, EditableTable, Id, SaveRecord } from '@fob/domain';
import type { Draft } from '../data/use-commands';

function trimmed<Value>(value: Value): Value {
  const json = JSON.stringify(value, (_key, part: unknown) =>
    typeof part === 'string' ? part.trim() : part,
  );
  return JSON.parse(json) as Value;
}

/**
 * The command that saves a form: all of a new record, or only what differs from `before`, so that
 * what a colleague changed meanwhile in another field stays. Nothing when nothing differs.
 */
export function saveRecord<T extends EditableTable>(
  table: T,
  id: Id,
  fields: EditableFields<T>,
  before?: object,
): Draft[] {
  const old = new Map(Object.entries(before ?? {}));
  const changed = Object.entries(trimmed(fields)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(old.get(name)),
  );
  if (changed.length === 0) return [];
  const payload = { table, id, fields: Object.fromEntries(changed) };
  return [{ kind: 'record.save', payload: payload as SaveRecord }];
}

/** A form's starting values: the record's, for each field that `blank` has. */
export function valuesOf<Values extends object>(blank: Values, record?: object): Values {
  const known = Object.entries(record ?? {}).filter(([name]) => name in blank);
  return { ...blank, ...Object.fromEntries(known) };
}
