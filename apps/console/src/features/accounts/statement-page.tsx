import { statementDocument } from '@fob/documents';
import type { ReactElement } from 'react';
import { useParams, useSearchParams } from 'react-router-dom';
import { Loaded, useFormats } from '../../kit';
import { accountPath, DocumentPage, readStatement, thisMonth, useDocumentData } from '../../trade';

export default function StatementPage(): ReactElement {
  const { id = '' } = useParams();
  const [address] = useSearchParams();
  const month = thisMonth(useFormats().today());
  const range = { from: address.get('from') ?? month.from, to: address.get('to') ?? month.to };
  const query = useDocumentData(['statement', id, range], async (readParties) => {
    const [parties, statement] = await Promise.all([readParties(id), readStatement(id, range)]);
    return statementDocument({ ...parties, statement });
  });
  return (
    <Loaded query={query}>
      {(document) => <DocumentPage document={document} backTo={accountPath(id)} />}
    </Loaded>
  );
}
