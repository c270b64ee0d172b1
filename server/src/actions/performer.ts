import type { Preview } from '@intray/core/api/routes/workflows';
import type { CallResult } from '@intray/core/workflow/history';
import type { OrganisationContext } from '../platform/http/context';
import type { StoredItem } from '../workflow/items';

export interface CallContext extends OrganisationContext {
  item: Omit<StoredItem, 'revision' | 'writes' | 'workflowVersion' | 'onBehalf' | 'enteredAt'>;
  /** The same on every attempt, so that the other side can tell a repeat. */
  callId: string;
  /** Absent in previews and test runs. */
  runId?: number;
  /** In a preview: office fields whose values are not known yet. They render as "[label]". */
  pendingKeys?: string[];
  comment?: string;
  /** In a test run there are no stored files. */
  isSample?: boolean;
}

/** How one type of call is made. What `prepare` gives is stored as JSON, and is the same on every attempt. */
export interface Performer<Params, Prepared> {
  prepare(context: CallContext, params: Params): Promise<Prepared>;
  preview(context: CallContext, prepared: Prepared, params: Params): Promise<Preview>;
  /** Whether `perform` would skip the call. */
  willSkip?(prepared: Prepared): boolean;
  /** Throws if the call did not work. */
  perform(context: CallContext, prepared: Prepared, params: Params): Promise<CallResult>;
}
