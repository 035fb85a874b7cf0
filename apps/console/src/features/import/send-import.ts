import type {
  ImportEvent,
  ImportKind,
  ImportProgress,
  ImportQuery,
  ImportReport,
} from '@fob/protocol';
import { api } from '../../kit';

/** The bytes are read once, so that what is imported is what was previewed. */
export interface ChosenFile {
  id: string;
  name: string;
  bytes: ArrayBuffer;
}

async function* eventsOf({ body }: Response): AsyncGenerator<ImportEvent> {
  const reader = body?.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
    const lines = (unfinished + chunk.value).split('\n');
    unfinished = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line) as ImportEvent;
  }
}

/** The reply began but brought no report. Sending the file again is safe. */
export class ImportBrokeOff extends Error {}

export async function sendImport(
  kind: ImportKind,
  file: ChosenFile,
  query: ImportQuery,
  { onProgress, signal }: { onProgress: (progress: ImportProgress) => void; signal?: AbortSignal },
): Promise<ImportReport> {
  const given = Object.entries({ ...query, fileName: file.name }).filter(
    ([, value]) => value !== undefined,
  );
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  const headers = { 'Content-Type': 'application/octet-stream' };
  const response = await api.request(`/api/imports/${kind}?${search}`, {
    method: 'POST',
    body: file.bytes,
    headers,
    signal,
  });
  try {
    for await (const event of eventsOf(response)) {
      if ('progress' in event) onProgress(event.progress);
      if ('report' in event) return event.report;
    }
  } catch (cause) {
    throw new ImportBrokeOff('The connection was lost', { cause });
  }
  throw new ImportBrokeOff('The import failed on the server');
}
