/** What encryption means for the outbox. The cipher is fetched only for a form that needs it. */
import type { Answers } from '../answers/answers';
import type { NewSubmission } from '../api/routes/respondents';
import { isSealed, type Cipher } from '../encryption/cipher';
import type { Bytes, Parcel, Queued } from './entries';

export type LoadCipher = () => Promise<Cipher>;

/** The id goes inside too, so that a ciphertext cannot be passed off as another item's. */
export async function sealEntry(entry: Queued, cipher: LoadCipher): Promise<Queued> {
  const { recipient, readable = {}, submission } = entry;
  if (!recipient) return entry;
  const ciphertext = await (await cipher()).sealText(JSON.stringify(submission), recipient);
  return {
    ...entry,
    submission: { ...submission, values: readable, ciphertext, fileIds: entry.fileIds },
  };
}

export async function answersIn(
  { submission: { ciphertext, values } }: Parcel,
  cipher: LoadCipher,
): Promise<Answers> {
  return (
    ciphertext
      ? (JSON.parse(await (await cipher()).openText(ciphertext)) as NewSubmission).values
      : values
  ) as Answers;
}

/** A file that looks sealed but is not ours is the respondent's own, and stays as it is. */
export async function openFile(
  stored: Bytes | undefined,
  cipher: LoadCipher,
): Promise<Bytes | undefined> {
  return stored && isSealed(stored)
    ? cipher()
        .then((own) => own.open(stored))
        .catch(() => stored)
    : stored;
}

/** Seals a stored file to the present key. If the device has lost its own, the file goes as it was sealed. */
export async function resealFile(
  stored: Bytes,
  recipient: string | undefined,
  cipher: LoadCipher,
): Promise<Bytes> {
  const content = (await openFile(stored, cipher)) ?? stored;
  return content === stored && isSealed(stored) ? stored : sealFile(content, recipient, cipher);
}

export async function sealFile(
  content: Bytes,
  recipient: string | undefined,
  cipher: LoadCipher,
): Promise<Bytes> {
  return recipient ? (await cipher()).seal(content, recipient) : content;
}
