import type { Minor } from '@fob/domain';
import type { ReactElement } from 'react';
import { Amount, Inline, Progress, SectionTitle, Stack, Text } from '../../ui';

export interface Ranked {
  key: string;
  name: string;
  detail?: string;
  amountMinor: Minor;
}

/** Amounts with bars, measured against the largest. Nothing is drawn for no rows. */
export function Ranking({ title, rows }: { title: string; rows: Ranked[] }): ReactElement | null {
  if (rows.length === 0) return null;
  const largest = Math.max(...rows.map((row) => row.amountMinor));
  return (
    <Stack>
      <SectionTitle title={title} inset={false} />
      {rows.map(({ key, name, detail, amountMinor }) => (
        <Stack key={key} gap="xs">
          <Inline spread align="flex-end">
            <Stack grow gap="none">
              <Text>{name}</Text>
              {!!detail && (
                <Text size="caption" color="inkSoft">
                  {detail}
                </Text>
              )}
            </Stack>
            <Amount minor={amountMinor} />
          </Inline>
          <Progress label={name} fraction={amountMinor / largest} track="glaze" />
        </Stack>
      ))}
    </Stack>
  );
}
