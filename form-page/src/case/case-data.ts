import type { AmendingSession } from '@intray/core/amending/session';
import type { PublicCase } from '@intray/core/api/routes/cases';
import type { Voice } from '@intray/core/filling/items';
import type { PageData } from '../page-data';

export interface CaseData extends PageData {
  publicCase: PublicCase;
}

/** What the case page does besides drawing. Absent on the server. */
export interface CaseServices {
  download(key: string): Promise<void>;
  /** The rules that check answers are fetched only when a correction is asked for. */
  startCorrection(publicCase: PublicCase, voice: Voice): Promise<AmendingSession>;
  sendCorrection(session: AmendingSession): Promise<PublicCase>;
}
