import type { Id, Named } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { Chip, OptionSheet } from '../../ui';

interface FilterChipProps {
  label: string;
  /** The choice that filters nothing out. */
  allLabel: string;
  choices: readonly Named[];
  value: Id | null;
  onChange: (value: Id | null) => void;
}

export function FilterChip({
  label,
  allLabel,
  choices,
  value,
  onChange,
}: FilterChipProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (choices.length === 0) return null;
  const chosen = choices.find(({ id }) => id === value);
  return (
    <>
      <Chip
        kind="menu"
        label={chosen?.name ?? label}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet<Id | null>
          title={label}
          options={[
            { value: null, label: allLabel },
            ...choices.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
