import type { ApiClient } from '@pergola/api';
import { teamRoutes } from '@pergola/api/routes/team';
import type { Member, Role } from '@pergola/domain/accounts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi, useSession } from '../session';

const TEAM_QUERY_KEY = ['team'];
/** So that an accepted invitation appears while the list is open. */
const REFETCH_INTERVAL_MS = 10_000;

export interface TeamMember extends Member {
  role: Role;
  isInvitationExpired: boolean;
}

export interface Team {
  /** Grouped by role, in the order of `roles`. */
  members: TeamMember[];
  roles: Role[];
}

async function fetchTeam(api: ApiClient): Promise<Team> {
  const [{ items: members }, { items: roles }] = await Promise.all([
    api.call(teamRoutes.listMembers),
    api.call(teamRoutes.listRoles),
  ]);
  const teamMembers = roles.flatMap((role) =>
    members
      .filter(({ roleId }) => roleId === role.id)
      .map((member) => ({
        ...member,
        role,
        isInvitationExpired:
          member.invitationExpiresAt !== null && Date.parse(member.invitationExpiresAt) <= Date.now(),
      })),
  );
  return { members: teamMembers, roles };
}

export function useTeam(): UseQueryResult<Team> {
  const api = useApi();
  return useQuery({
    queryKey: TEAM_QUERY_KEY,
    queryFn: () => fetchTeam(api),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** A change to members or roles. It reloads the account too, because it can affect the user's own role. */
export function useTeamMutation(
  sendRequest: (api: ApiClient) => Promise<unknown>,
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, void> {
  const { api, refreshAccount } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest(api),
    async onSuccess() {
      await Promise.all([queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY }), refreshAccount()]);
      onSuccess?.();
    },
  });
}
