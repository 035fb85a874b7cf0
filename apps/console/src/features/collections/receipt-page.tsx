import { receiptDocument } from '@fob/documents';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { Loaded, readRow, readRows } from '../../kit';
import {
  DocumentPage,
  readBalanceAround,
  Related,
  ShopLink,
  useDocumentData,
  VoidEntry,
} from '../../trade';

export default function ReceiptPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useDocumentData(['receipt', id], async (readParties) => {
    const entry = await readRow('ledger', id);
    const [parties, balance, [cheque]] = await Promise.all([
      readParties(entry.customerId),
      readBalanceAround(entry, id),
      readRows('cheques', [id]),
    ]);
    const { reversed, names } = entry;
    const document = receiptDocument({
      ...parties,
      entry,
      cheque,
      balance,
      reversed,
      issuedBy: names.userId,
    });
    return { entry, document };
  });
  return (
    <Loaded query={query}>
      {({ entry, document }) => (
        <DocumentPage document={document} backTo="/collections">
          <Related>
            <ShopLink {...entry} />
            <VoidEntry entry={entry} reversed={entry.reversed} />
          </Related>
        </DocumentPage>
      )}
    </Loaded>
  );
}
