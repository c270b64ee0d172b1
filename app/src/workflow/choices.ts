import type { DesignChoices } from '@intray/core/api/routes/forms';
import type { Named } from '@intray/core/api/shapes';
import { useRead } from '../server/routes';
import type { SelectOption } from '../ui/select';

const NONE = { inboxes: [], groups: [], roles: [], users: [], integrations: [] };

/** What a form can name in this organisation. Empty until it has been read. */
export function useChoices(): DesignChoices {
  return useRead('GET /design-choices').data ?? NONE;
}

export function asOptions(things: Named[]): SelectOption<string>[] {
  return things.map(({ id, name }) => ({ value: id, label: name }));
}
