import { sql } from 'kysely';
import { prepared, type Statement } from '../platform/database/database';
import type { OrganisationContext } from '../platform/http/context';

const SAMPLE_SIZE = 100;

/**
 * A GIN lookup of a frequent word is slow, so the words of a sample of items are excluded first.
 * `offset 0` forces one index lookup per remaining word.
 */
const deleteUnused: Statement = {
  name: 'delete unused words',
  text: /* sql */ `
    with rare as (
      select unnest($2::text[]) collate "C" as word
      except select unnest(words) from item_index where (org_id = $1) is true
        and id = any(array(select id from submissions where org_id = $1 and changed_in > '0' order by changed_in desc limit ${SAMPLE_SIZE}))
    )
    delete from words where org_id = $1 and word = any(array(
      select word from rare
      where not exists (select from item_index where words @> array[word] and (org_id = $1) is true offset 0)))`,
};

/** Deletes those of `words` that no item of the organisation contains. */
export async function deleteUnusedWords(
  { db, orgId }: OrganisationContext,
  words: string[],
): Promise<void> {
  if (words.length === 0) return;
  // Otherwise every lookup would scan the GIN pending list.
  await sql`select gin_clean_pending_list('item_index_words_idx')`.execute(db);
  await prepared(db, deleteUnused, [orgId, words]);
}
