import { sql } from 'kysely';
import { prepared, type Statement } from '../platform/database/database';
import type { OrganisationContext } from '../platform/http/context';

const SAMPLE = 100;

/**
 * Finding the items of a common word takes long, so the words of a few other items are ruled out first.
 * `offset 0` keeps the planner to one look at the index per word.
 */
const deleteUnused: Statement = {
  name: 'delete unused words',
  text: /* sql */ `
    with rare as (
      select unnest($2::text[]) collate "C" as word
      except select unnest(words) from item_index where (org_id = $1) is true
        and id = any(array(select id from submissions where org_id = $1 order by changed_in desc limit ${SAMPLE}))
    )
    delete from words where org_id = $1 and word = any(array(
      select word from rare
      where not exists (select from item_index where words @> array[word] and (org_id = $1) is true offset 0)))`,
};

/** Takes these words out of the organisation's list of search words, unless an item still has them. */
export async function forgetWords(
  { db, orgId }: OrganisationContext,
  words: string[],
): Promise<void> {
  if (words.length === 0) return;
  // Else each look would read through the entries that wait to go into the index.
  await sql`select gin_clean_pending_list('item_index_words_idx')`.execute(db);
  await prepared(db, deleteUnused, [orgId, words]);
}
