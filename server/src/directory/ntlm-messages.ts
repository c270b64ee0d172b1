/** The two messages of NTLM that a server writes and reads, after Microsoft's MS-NLMP. */

const SIGNATURE = Buffer.from('NTLMSSP\0');
/** Unicode, NTLM, a domain as the target, extended session security, and target information. */
const FLAGS = 0x00898205;
const HEADER_BYTES = 48;
const [MACHINE, DOMAIN] = [1, 2];
/** An answer of this length is NTLMv1; a shorter one is anonymous. */
const V1_ANSWER_BYTES = 24;

export interface NtlmAnswer {
  user: string;
  domain: string;
  proof: Buffer;
}

export function ntlmTypeOf(message: Buffer): number | undefined {
  return message.subarray(0, 8).equals(SIGNATURE) ? message[8] : undefined;
}

export function challengeMessage(challenge: Buffer, domain: string, machine: string): Buffer {
  const words = (...values: number[]): Buffer =>
    Buffer.from(values.flatMap((value) => [value & 0xff, value >> 8]));
  const wide = (text: string): Buffer => Buffer.from(text, 'utf16le');
  const pair = (kind: number, name: string): Buffer[] => [words(kind, name.length * 2), wide(name)];
  const pointerTo = ({ length }: Buffer, offset: number): Buffer =>
    words(length, length, offset, 0);
  const [target, information] = [
    wide(domain),
    Buffer.concat([...pair(DOMAIN, domain), ...pair(MACHINE, machine), words(0, 0)]),
  ];
  return Buffer.concat([
    SIGNATURE,
    words(2, 0),
    pointerTo(target, HEADER_BYTES),
    words(FLAGS & 0xffff, FLAGS >> 16),
    challenge,
    Buffer.alloc(8),
    pointerTo(information, HEADER_BYTES + target.length),
    target,
    information,
  ]);
}

/** Nothing, unless it is an answer in NTLMv2. */
export function readAnswer(message: Buffer): NtlmAnswer | undefined {
  if (message.length < 64) return undefined;
  const fieldAt = (pointer: number): Buffer =>
    message.subarray(message.readUInt32LE(pointer + 4)).subarray(0, message.readUInt16LE(pointer));
  const answer = {
    proof: fieldAt(20),
    domain: fieldAt(28).toString('utf16le'),
    user: fieldAt(36).toString('utf16le'),
  };
  return answer.proof.length > V1_ANSWER_BYTES ? answer : undefined;
}
