import type { Id, Verdict } from '@fob/domain';
import type { SyncRequest, SyncResponse } from '@fob/protocol';
import { readBooks } from '../books/books';
import { type Head, headOf, readHead } from '../books/head';
import { Batch, type Outcome } from '../commands/batch';
import { run, statementFor } from '../engine';
import { refreshDayTotals } from '../history/trade';
import { hasStaleTotals } from '../history/tally-days';
import type { Actor, Office } from '../office';
import type { HeadRow } from '../schema/tables';
import { writeCompany } from '../write-company';
import { type Cursor, formatCursor, parseCursor } from './cursor';
import { type PageRequest, readPage } from './page';
import { type Contact, issuePrefix, noteContact } from './phones';

const TOKEN_OF = statementFor(
  'select "token" from "versions" where "companyId" = ? and "version" = ?',
);

/** Whether this database's history is the one that the cursor came from. */
async function knows(office: Office, head: Head, { version, token }: Cursor): Promise<boolean> {
  if (version === head.version) return token === head.token;
  const statement = TOKEN_OF[office.engine];
  const [row] = await run<{ token: string }>(office.db, statement, [head.companyId, version]);
  return row?.token === token;
}

interface Upload {
  outcomes: Outcome[];
  skip: number;
}

async function upload(
  office: Office,
  actor: Actor,
  { commands, priors = {}, needsOwnRows }: SyncRequest,
  contact: Contact | undefined,
): Promise<Upload> {
  const note = contact && office.contacts.admits(contact, office.now()) ? contact : undefined;
  if (commands.length === 0) {
    // Waiting would make an idle sync as slow as whatever is writing.
    if (note) office.inBackground(noteContact(office.db, note, office.now()));
    return { outcomes: [], skip: 0 };
  }
  const submissions = commands.map((command) => ({
    command,
    prior: Object.hasOwn(priors, command.id) ? priors[command.id] : undefined,
  }));
  return writeCompany(office, actor.companyId, async (write) => {
    const outcomes = await Batch.run(write, actor, 'field', submissions);
    if (note) await noteContact(write.db, note, write.now);
    // A write of nothing but resends takes no version, and the next writer's rows must not be skipped.
    const tookVersion = outcomes.some((outcome) => !outcome.conflict && !outcome.resent);
    return { outcomes, skip: tookVersion && !needsOwnRows ? write.quietVersion : 0 };
  });
}

async function download(
  office: Office,
  actor: Actor,
  start: Pick<PageRequest, 'cursor' | 'arrivedAt'>,
  { outcomes, skip }: Upload,
): Promise<SyncResponse> {
  const request = { ...start, skip, pageChars: office.pageChars };
  const page = await readBooks(office, actor.companyId, (books) => readPage(books, actor, request));
  const given = outcomes.flatMap((one): [Id, Verdict][] =>
    one.conflict ? [] : [[one.id, one.verdict]],
  );
  const conflicts = outcomes.filter(({ conflict }) => conflict).map(({ id }) => id);
  return {
    // The feed's verdict on a command is the later one.
    verdicts: [...new Map([...given, ...page.verdicts])],
    ...(conflicts.length > 0 && { conflicts }),
    changes: page.changes,
    cursor: formatCursor(page.cursor),
    more: page.cursor.position !== undefined,
    ...(page.reload && { reload: page.reload }),
  };
}

/**
 * One round trip: runs a phone's commands, then reads the next page of what it lacks. A caller that
 * has read the company's head during this request passes it, and an idle sync then reads nothing.
 */
export async function sync(
  office: Office,
  actor: Actor,
  request: SyncRequest,
  phoneId?: Id,
  headRow?: HeadRow,
): Promise<SyncResponse> {
  const head = headRow
    ? headOf(headRow)
    : await readHead(office.engine, office.db, actor.companyId);
  const cursor = request.cursor === null ? undefined : parseCursor(request.cursor);
  const nothingNew = { verdicts: [], changes: [], cursor: request.cursor ?? '', more: false };
  if (request.cursor !== null && !(cursor && (await knows(office, head, cursor)))) {
    return { ...nothingNew, restored: true };
  }

  const prefix = request.needsPrefix && (await issuePrefix(office, actor));
  const backlog = request.backlog ?? 0;
  const contact = phoneId === undefined ? undefined : { actor, phoneId, backlog, prefix };
  const uploaded = await upload(office, actor, request, contact);

  const recount = actor.role === 'admin' && !cursor?.position && hasStaleTotals(head);
  if (recount) await refreshDayTotals(office, actor.companyId);
  const idle =
    cursor?.version === head.version && !cursor.position && !recount && !request.commands.length;
  const start = { cursor, arrivedAt: head.version };
  const response = idle ? nothingNew : await download(office, actor, start, uploaded);
  return prefix ? { ...response, prefix } : response;
}
