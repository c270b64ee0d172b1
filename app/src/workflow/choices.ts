import type { DesignChoices } from '@intray/core/api/routes/forms';
import { useRead } from '../server/routes';

const NONE = { inboxes: [], groups: [], roles: [], users: [], integrations: [] };

/** What a form can name in this organisation. Empty until it has been read. */
export function useChoices(): DesignChoices {
  return useRead('GET /design-choices').data ?? NONE;
}
