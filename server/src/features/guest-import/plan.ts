import type { Side } from '@wedding/contract/choices';
import type { ImportRow, InviteFields, RowProblem } from '@wedding/contract/schemas/import';
import type { ListEvent } from './event-titles';
import type { Invite } from './invites';
import { matchGuests, type StoredGuest, type StoredPlans } from './matching';
import { visitPaced } from './pace';
import { rowProblem } from './problems';
import { nameKey } from './text';

interface Wedding {
  events: ListEvent[];
  stored: StoredGuest[];
  readPlans: (guestIds: string[]) => Promise<Map<string, StoredPlans>>;
  defaultSide: Side;
}

function planNew(invite: Invite, { events, defaultSide }: Wedding): ImportRow {
  const { sheet, line, name, marks, skipped } = invite;
  const eventIds = events
    .filter(({ id, audience }) => (marks.has(id) ? marks.get(id) === 'yes' : audience === 'everyone'))
    .map(({ id }) => id);
  const isLeftOutOfAll = !skipped && marks.size > 0 && eventIds.length === 0;
  return {
    sheet,
    line,
    action: skipped ? 'skip' : 'add',
    name,
    phone: invite.phone ?? null,
    side: invite.side ?? defaultSide,
    partySizeMax: invite.partySizeMax ?? 1,
    eventIds,
    problems: [...invite.problems, ...(isLeftOutOfAll ? [rowProblem('no_events')] : [])],
  };
}

/** Changes what the row speaks of, short of undoing an answer. */
function planChange(invite: Invite, guest: StoredGuest & StoredPlans, events: ListEvent[]): ImportRow {
  const problems: RowProblem[] = [
    ...invite.problems,
    ...(guest.codeStatus === 'revoked' ? [rowProblem('guest_revoked')] : []),
  ];

  const eventIds = events
    .filter(({ id, name }) => {
      const mark = invite.marks.get(id);
      const isInvited = guest.eventIds.includes(id);
      if (mark !== 'blank' || !isInvited || !guest.answers.has(id)) return mark ? mark === 'yes' : isInvited;
      problems.push(rowProblem('event_answered', name));
      return true;
    })
    .map(({ id }) => id);

  let partySizeMax = invite.partySizeMax ?? guest.partySizeMax;
  const answeredFor = Math.max(0, ...guest.answers.values());
  if (partySizeMax < answeredFor) {
    problems.push(rowProblem('size_below_rsvp', answeredFor));
    partySizeMax = guest.partySizeMax;
  }

  const fields = {
    name: nameKey(invite.name) === nameKey(guest.name) ? guest.name : invite.name,
    phone: invite.phone ?? guest.phone,
    side: invite.side ?? guest.side,
    partySizeMax,
    eventIds,
  };
  const changed = (Object.keys(fields) as (keyof InviteFields)[]).filter(
    (field) => String(fields[field]) !== String(guest[field]),
  );
  const row = { sheet: invite.sheet, line: invite.line, guestId: guest.id, ...fields, problems };
  if (changed.length === 0) return { ...row, action: 'unchanged' };
  return { ...row, action: 'update', before: Object.fromEntries(changed.map((field) => [field, guest[field]])) };
}

/** Remembers who has each name and phone, to flag a later guest who shares one. */
function sharingWatcher(stored: StoredGuest[]) {
  const names = new Set<string>();
  const phoneHolders = new Map<string | null, string>();
  const note = ({ name, phone }: Pick<InviteFields, 'name' | 'phone'>) => {
    names.add(nameKey(name));
    if (phone && !phoneHolders.has(phone)) phoneHolders.set(phone, name);
  };
  stored.forEach(note);
  return (row: ImportRow) => {
    const isNew = (field: keyof InviteFields) => row.action === 'add' || row.before?.[field] !== undefined;
    const holder = isNew('phone') ? phoneHolders.get(row.phone) : undefined;
    if (holder !== undefined) row.problems.push(rowProblem('shared_phone', holder));
    if (isNew('name') && names.has(nameKey(row.name))) row.problems.push(rowProblem('same_name'));
    note(row);
  };
}

/** What saving would do with each invite. `stored` is oldest first. */
export async function planImport(invites: Invite[], wedding: Wedding): Promise<ImportRow[]> {
  const matches = matchGuests(invites, wedding.stored, wedding.defaultSide);
  const plans = await wedding.readPlans([...matches.values()].map(({ id }) => id));
  const flagSharing = sharingWatcher(wedding.stored);
  // Exported rows with different ids are different guests, even with one name and phone.
  const identity = ({ name, phone, guestId }: Invite) => phone && `${nameKey(name)}\n${phone}\n${guestId}`;
  const firstLines = new Map([...matches.keys()].map((invite) => [identity(invite), invite.line]));

  const rows: ImportRow[] = [];
  await visitPaced(invites, (invite) => {
    const guest = matches.get(invite);
    const theirPlans = guest && plans.get(guest.id);
    const row = theirPlans ? planChange(invite, { ...guest, ...theirPlans }, wedding.events) : planNew(invite, wedding);
    const key = row.action === 'add' ? identity(invite) : undefined;
    const firstLine = key && firstLines.get(key);
    if (firstLine) {
      rows.push({ ...row, action: 'skip', problems: [rowProblem('duplicate_row', firstLine)] });
      return;
    }
    if (key) firstLines.set(key, invite.line);
    if (row.action === 'add' || row.action === 'update') flagSharing(row);
    rows.push(row);
  });
  return rows;
}
