import type { AmendingSession } from '@intray/core/amending/session';
import type { PublicCase } from '@intray/core/api/routes/cases';
import type { Voice } from '@intray/core/filling/items';
import type { PageData } from '../page-data';

export interface CaseData extends PageData {
  publicCase: PublicCase;
}

/** The case page's side effects. Undefined during server rendering. */
export interface CaseServices {
  downloadDocument(key: string): Promise<void>;
  /** Asynchronous because the validation code is loaded lazily. */
  startCorrection(publicCase: PublicCase, voice: Voice): Promise<AmendingSession>;
  sendCorrection(session: AmendingSession): Promise<PublicCase>;
}
