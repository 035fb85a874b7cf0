import { PassThrough, Readable } from 'node:stream';
import {
  type ColumnChoice,
  EXPORT_NAMES,
  type ExportTable,
  fieldNamed,
  openExport,
  templateOf,
} from '@fob/office';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportEvent,
  type ImportKind,
  Wire,
} from '@fob/protocol';
import { Type } from '@sinclair/typebox';
import type { FastifyReply } from 'fastify';
import { FilterParameter, parseFilter, refuseBadQuery } from '../console-api/list-query';
import type { Api, Services } from '../http/api';
import { invalidField, Problem } from '../http/problem';
import { runAside } from '../side-jobs/run-aside';
import { MEDIA_TYPES, writeTable } from './formats/write-table';

const { Closed, OneOf } = Wire;
const { Optional } = Type;
const tags = ['Import and export'];
const KindParams = Type.Object({ kind: OneOf(IMPORT_KINDS) });

/** Imports run one at a time, since each may take hundreds of megabytes. This many may be in hand. */
const MAX_IMPORTS_IN_HAND = 8;

function sendTable(
  reply: FastifyReply,
  table: ExportTable,
  format: ExportFormat = 'csv',
): FastifyReply {
  return reply
    .type(MEDIA_TYPES[format])
    .header('content-disposition', `attachment; filename="${table.name}.${format}"`)
    .send(Readable.from(writeTable(table, format), { objectMode: false }));
}

function choicesOf(kind: ImportKind, fields: string | undefined): ColumnChoice[] {
  return (fields?.split(',') ?? []).map((name, column) => {
    const field = name === '' ? null : fieldNamed(kind, name);
    if (field !== undefined) return { column, field };
    throw invalidField('fields', `expected some of ${IMPORT_FIELDS[kind].join(', ')}`, {
      status: 400,
    });
  });
}

export function exportRoutes(app: Api, { office }: Services): void {
  app.get(
    '/api/exports/:name',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: 'A whole list, or the journal, as a file',
        params: Type.Object({ name: OneOf(EXPORT_NAMES) }),
        querystring: Closed({ format: Optional(OneOf(EXPORT_FORMATS)), filter: FilterParameter }),
      },
    },
    async ({ caller, params, query }, reply) => {
      const filter = parseFilter(query.filter);
      const table = await openExport(office, caller.companyId, params.name, filter).catch(
        refuseBadQuery,
      );
      return sendTable(reply, table, query.format);
    },
  );

  app.get(
    '/api/imports/:kind/template',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: 'An empty file with the headings of an import',
        params: KindParams,
        querystring: Closed({ format: Optional(OneOf(['csv', 'xlsx'])) }),
      },
    },
    ({ params, query }, reply) => sendTable(reply, templateOf(params.kind), query.format),
  );
}

const importSchema = {
  tags,
  summary: 'Import a CSV or XLSX file, sent as application/octet-stream',
  description: 'Answers with one JSON object on each line: any `progress`, and then the `report`.',
  params: KindParams,
  querystring: Closed({
    fileName: Optional(Wire.Note),
    encoding: Optional(Wire.Code),
    fields: Optional(Wire.Note),
    dryRun: Optional(Type.Boolean()),
    skipInvalid: Optional(Type.Boolean()),
  }),
};

export function importRoutes(app: Api, { settings }: Services): void {
  let inHand = 0;
  let queue: Promise<unknown> = Promise.resolve();

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    ['application/octet-stream', 'text/csv', MEDIA_TYPES.xlsx],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.post(
    '/api/imports/:kind',
    // Compression would hold the progress back.
    {
      config: { access: 'admin' },
      bodyLimit: IMPORT_LIMITS.fileBytes,
      compress: false,
      schema: importSchema,
    },
    (
      { caller, params: { kind }, query: { fields, fileName = '', ...flags }, body, log },
      reply,
    ) => {
      const options = { ...flags, kind, fileName, choices: choicesOf(kind, fields) };
      if (inHand >= MAX_IMPORTS_IN_HAND) {
        throw new Problem(429, 'too_many_imports', 'Other imports are running. Try again shortly.');
      }
      const actor = { companyId: caller.companyId, id: caller.id, role: caller.role };
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const events = new PassThrough();
      const tell = (event: ImportEvent): void => void events.write(`${JSON.stringify(event)}\n`);
      // Nobody needs a preview that nobody waits for. A real import is seen through.
      const abandoned = new AbortController();
      if (flags.dryRun) reply.raw.once('close', () => abandoned.abort());

      inHand++;
      queue = queue
        .then(() =>
          runAside('import', { settings, actor, bytes, options }, abandoned.signal, (progress) =>
            tell({ progress }),
          ),
        )
        .then((report) => tell({ report }))
        .catch((error: unknown) => {
          if (!abandoned.signal.aborted) log.error({ err: error }, 'import failed');
          tell({ failed: true });
        })
        .finally(() => {
          inHand--;
          events.end();
        });
      return reply.type('application/x-ndjson').send(events);
    },
  );
}
