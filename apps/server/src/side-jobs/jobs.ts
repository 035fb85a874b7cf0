import type { Actor } from '@fob/office';
import type { ImportProgress, ImportReport } from '@fob/protocol';
import { backUp } from '../backup/back-up';
import type { Settings } from '../settings';
import { withStorage } from '../storage/open';
import { type FileImport, importFile } from '../transfer/import-file';

interface Signatures {
  import: [{ settings: Settings; actor: Actor; bytes: Buffer; options: FileImport }, ImportReport];
  backup: [{ settings: Settings; file: string }, undefined];
}

export type JobName = keyof Signatures;
export type JobInput<N extends JobName> = Signatures[N][0];
export type JobResult<N extends JobName> = Signatures[N][1];
export type JobMessage<N extends JobName> =
  { progress: ImportProgress } | { result: JobResult<N> } | { error: unknown };

/** Work that would hold up every phone if it ran on the server's event loop. */
export const JOBS: {
  [N in JobName]: (
    input: JobInput<N>,
    onProgress: (progress: ImportProgress) => void,
  ) => Promise<JobResult<N>>;
} = {
  import: ({ settings, actor, bytes, options }, onProgress) =>
    withStorage(settings, ({ office }) =>
      importFile(office, actor, bytes, { ...options, onProgress }),
    ),
  backup: ({ settings, file }) => backUp(settings, file).then(() => undefined),
};
