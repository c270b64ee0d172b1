/** The designs that items are read by. */
import type { Api } from '@intray/core/api/client';
import type { Design } from '@intray/core/forms/form-file';
import { itemDesign, type Versioned } from '@intray/core/forms/item-design';
import { QueryClient } from '@tanstack/react-query';
import { useVersion, versionQuery } from '../forms/queries';

export async function fetchDesign(cache: QueryClient, api: Api, item: Versioned): Promise<Design> {
  const read = (version: number): Promise<Design> =>
    cache.fetchQuery(versionQuery(api, item.formId, version));
  return itemDesign(item, ...(await Promise.all([read(item.version), read(item.workflowVersion)])));
}

export function useDesign(item: Versioned): Design | undefined {
  const filledOn = useVersion(item.formId, item.version).data;
  const follows = useVersion(item.formId, item.workflowVersion).data;
  return filledOn && follows && itemDesign(item, filledOn, follows);
}
