/** Loads items with their design, for the workflow engine. */
import { ApiError } from '@intray/core/api/problems';
import type { Respondent } from '@intray/core/api/routes/respondents';
import type { ExportedItem } from '@intray/core/exports/xml';
import type { Design } from '@intray/core/forms/form-file';
import type { ItemVersions } from '@intray/core/forms/item-design';
import type { Timing } from '@intray/core/workflow/deadlines';
import type { Item } from '@intray/core/workflow/item';
import { prepared } from '../platform/database/database';
import type { OrganisationContext } from '../platform/http/context';
import { loadItemDesign } from '../submissions/design';

export interface StoredItem extends Item, ExportedItem, ItemVersions {
  revision: number;
  isSealed?: boolean;
  /** Incremented on every write. `revision` is incremented only on changes relevant to clerks. */
  writes: number;
  respondent: Respondent | null;
  caseKey: string | null;
  enteredAt: Date;
  closedAt: Date | null;
  organisation: Timing['organisation'] & { name: string };
  design: Design;
}

const SELECT_ITEMS = /* sql */ `
  select s.id, reference, form_id, version, workflow_version, on_behalf, language, status, inbox_id, assignee_id,
    answers as values, ciphertext is not null as is_sealed, progress, revision, writes, respondent, case_key,
    submitted_at, entered_at, closed_at,
    (select json_build_object('name', name, 'timeZone', time_zone, 'calendar', calendar)
      from organisations where id = $1) as organisation
  from submissions s where org_id = $1`;

async function selectItems(
  context: OrganisationContext,
  name: string,
  condition: string,
  value: unknown,
): Promise<StoredItem[]> {
  type Row = Omit<StoredItem, 'design' | 'submittedAt'> & { submittedAt: Date };
  const rows = await prepared<Row>(context.db, { name, text: `${SELECT_ITEMS} and ${condition}` }, [
    context.orgId,
    value,
  ]);
  const items = [];
  for (const row of rows)
    items.push({
      ...row,
      submittedAt: row.submittedAt.toISOString(),
      design: await loadItemDesign(context, row),
    });
  return items;
}

export function findItemsByIds(context: OrganisationContext, ids: string[]): Promise<StoredItem[]> {
  return selectItems(context, 'items among', 's.id = any($2) order by serial', ids);
}

export async function findItem(
  context: OrganisationContext,
  id: string,
): Promise<StoredItem | undefined> {
  return (await selectItems(context, 'find item', 's.id = $2', id))[0];
}

/** Locks the item's row until the transaction ends. */
export async function lockItem(context: OrganisationContext, id: string): Promise<StoredItem> {
  const [item] = await selectItems(context, 'lock item', 's.id = $2 for no key update', id);
  if (!item) throw new ApiError('not_found');
  return item;
}

export function getTiming({ submittedAt, enteredAt, organisation }: StoredItem): Timing {
  return { submittedAt: new Date(submittedAt), enteredAt, organisation };
}
