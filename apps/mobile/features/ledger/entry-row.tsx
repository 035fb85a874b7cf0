import { documentIdOf, type LedgerEntry, type Minor } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenParams, useAppNavigation } from '../../app';
import { Amount, Inline, Row, Stack, Text, useFormats, WorkMark, type WorkState } from '../../ui';

function documentOf(entry: LedgerEntry): ScreenParams['Document'] | undefined {
  const { customerId, type } = entry;
  if (type === 'payment') return { kind: 'receipt', id: entry.id, customerId };
  const id = documentIdOf(entry);
  return id === undefined ? undefined : { kind: 'invoice', id, customerId };
}

interface EntryRowProps {
  entry: LedgerEntry;
  balanceMinor: Minor;
  mark: WorkState;
  /** False for an entry from before the phone's history, whose document is not here. */
  held: boolean;
}

export function EntryRow({ entry, balanceMinor, mark, held }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { type, day, method, number, note, amountMinor } = entry;
  const document = held ? documentOf(entry) : undefined;
  return (
    <Row
      testID="ledger-entry"
      title={[t(`ledger.types.${type}`), method && t(`payments.methods.${method}`)]
        .filter(Boolean)
        .join(' · ')}
      subtitle={formats.day(day)}
      onPress={document && (() => navigation.push('Document', document))}
      trailing={
        <Stack gap="none" align="flex-end">
          <Amount minor={amountMinor} color={amountMinor < 0 ? 'good' : 'ink'} />
          <Text size="caption" color="inkSoft">
            {t('ledger.balance', { amount: formats.amount(balanceMinor) })}
          </Text>
        </Stack>
      }
    >
      {!!number && (
        <Text ltr size="caption" color="inkSoft">
          {number}
        </Text>
      )}
      {!!note && (
        <Text size="caption" color="inkSoft">
          {note}
        </Text>
      )}
      {mark !== 'synced' && (
        <Inline>
          <WorkMark state={mark} />
        </Inline>
      )}
    </Row>
  );
}
