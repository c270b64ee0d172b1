import type { Group, Role } from '@intray/core/api/routes/people';
import type { Named } from '@intray/core/api/shapes';
import { useRead } from '../server/routes';

export function useRoles(): Role[] {
  return useRead('GET /roles').data?.items ?? [];
}

export function useGroups(): Group[] {
  return useRead('GET /groups').data?.items ?? [];
}

export function namesAmong(all: Named[], ids: string[]): string {
  return all.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', ');
}
