import { may, type Ability } from '@intray/core/access/permissions';
import type { Me, Member } from '@intray/core/api/routes/sign-in';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveDrafts } from '../drafting/unsaved';
import { useServices } from '../platform/services';
import { useIsOnline } from '../server/connection';
import { useErrorToast } from '../server/errors';
import { requiredContext } from '../ui/required-context';
import { useSession } from './session';

export const ME = ['me'];

export function useMeQuery(): UseQueryResult<Me> {
  const { api, state } = useSession();
  // While the server is out of reach, this is what finds out that it is back.
  return useQuery({
    queryKey: ME,
    queryFn: () => state().frame?.me ?? api('GET /me'),
    refetchInterval: useIsOnline() ? 60_000 : 5_000,
  });
}

export const [MeProvider, useMe] = requiredContext<Me>('Me');

export function useMember(): Member {
  const { member } = useMe();
  if (!member) throw new Error('The office is shown to members only');
  return member;
}

export function useMay(ability: Ability): boolean {
  return may(useMember(), ability);
}

export function useEnterOrganisation(): UseMutationResult<void, Error, string> {
  const session = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (id) => saveDrafts(cache).then(() => session.enter(id)),
    onError: useErrorToast(),
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const session = useSession();
  const cache = useQueryClient();
  const { t } = useTranslation('signIn');
  const services = useServices();
  return useMutation({
    async mutationFn() {
      const member = cache.getQueryData<Me>(ME)?.member;
      const entries = member
        ? await services
            .outboxOf(member.id)
            .all()
            .catch(() => [])
        : [];
      await saveDrafts(cache).then(session.signOut);
      if (entries.some(({ state }) => state !== 'sent')) services.toast(t('unsentStay'), 'error');
    },
    onError: useErrorToast(),
  });
}
