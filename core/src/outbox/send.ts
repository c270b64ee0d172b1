import type { Api } from '../api/client';
import { ApiError, hasCode, isRefusal } from '../api/problems';
import type { Reply } from '../api/routes';
import type { OutboxEntry, OutboxStore, Parcel, Queued } from './entries';

/** An entry that the server keeps failing on is set aside, so that it holds up no other. */
const MOST_SERVER_FAULTS = 20;

type Receipt = Reply<'POST /public/forms/{id}/submissions'>;

/** The server names the files that it lacks, whether they never went up or were swept since. */
async function deliver(
  api: Api,
  fileToSend: OutboxStore['files']['read'],
  { formId: id, submission }: Parcel,
): Promise<Receipt> {
  const postSubmission = (): Promise<Receipt> =>
    api('POST /public/forms/{id}/submissions', { params: { id }, body: submission });
  try {
    return await postSubmission();
  } catch (error) {
    if (!hasCode(error, 'missing_files')) throw error;
    for (const { key: fileId } of (error as ApiError).document.problems ?? []) {
      const body = await fileToSend(fileId);
      // Another tab may have sent it all meanwhile, and cleared the files. Posting again tells.
      if (body)
        await api('PUT /public/forms/{id}/files/{fileId}', { params: { id, fileId }, body });
    }
    return postSubmission();
  }
}

/** The entry as it stands after one attempt. */
export async function send(
  api: Api,
  fileToSend: OutboxStore['files']['read'],
  entry: Queued,
): Promise<OutboxEntry> {
  const { id, formId, title, sender, wasDelayed, sequence } = entry;
  try {
    return {
      id,
      formId,
      title,
      sender,
      wasDelayed,
      sequence,
      state: 'sent',
      ...(await deliver(api, fileToSend, entry)),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) return entry;
    const serverFaults = (entry.serverFaults ?? 0) + Number(error.code === 'internal_error');
    const { code, problems } = error.document;
    if (serverFaults < MOST_SERVER_FAULTS && !isRefusal(error)) return { ...entry, serverFaults };
    return { ...entry, state: 'refused', refusal: { code, problems } };
  }
}
