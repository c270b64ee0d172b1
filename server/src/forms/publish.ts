import { ApiError } from '@intray/core/api/problems';
import { checkDesign } from '@intray/core/publishing/check-design';
import { withKeysOf } from '@intray/core/publishing/published-keys';
import { audit } from '../audit/log';
import { describeOrganisation } from '../organisations/describe';
import { refuseIfExpired } from '../organisations/editions';
import { inTransaction, type MemberContext } from '../platform/http/context';
import { lockDraft, storable } from './drafts';
import { designChoices } from './settings';

export function publish(
  outer: MemberContext,
  formId: string,
  revision: number,
): Promise<{ version: number }> {
  return inTransaction(outer, async (context) => {
    const { db, orgId, member, now } = context;
    const form = await lockDraft(context, formId, revision);
    refuseIfExpired(await describeOrganisation(context));
    if (form.publishedRevision === revision) return { version: form.version };
    const choices = await designChoices(context);
    const problems = checkDesign(form, { publishedKeys: form.publishedKeys, choices });
    if (problems.length > 0) throw new ApiError('not_publishable', { problems });

    if (form.definition.encrypted)
      await db
        .selectFrom('encryptionKeys')
        .select('serial')
        .executeTakeFirstOrThrow(() => new ApiError('no_encryption_key'));
    const version = form.version + 1;
    const publishedKeys = JSON.stringify(withKeysOf(form.definition, form.publishedKeys));
    await db
      .insertInto('formVersions')
      .values({
        ...storable(form),
        orgId,
        formId,
        version,
        publishedBy: member.id,
        publishedAt: now,
      })
      .execute();
    await db
      .updateTable('forms')
      .set({ version, publishedRevision: revision, publishedKeys, updatedAt: now })
      .where('id', '=', formId)
      .execute();
    await audit(context, 'formPublished', form.name, [`v${version}`]);
    return { version };
  });
}
