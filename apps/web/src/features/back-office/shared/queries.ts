import {
  getProblemCode,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@guide/core/api';
import { cardProgramRoutes } from '@guide/core/contracts/club';
import { notifications } from '@mantine/notifications';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';

const QUERY_SCOPE = 'back-office';

export type RouteQueryOptions<TRoute extends RouteDefinition> = Pick<
  UseQueryOptions<RouteResponse<TRoute>>,
  'refetchInterval'
>;

export function useRouteQuery<TRoute extends RouteDefinition>(
  route: TRoute,
  input: RouteInput<TRoute>,
  options?: RouteQueryOptions<TRoute>,
) {
  return useQuery<RouteResponse<TRoute>>({
    queryKey: [QUERY_SCOPE, route.path, input],
    queryFn: () => api.request(route, input),
    placeholderData: keepPreviousData,
    // A refetch on window focus would reorder the rows during a moderator's work.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    ...options,
  });
}

export function useCardPrograms() {
  return useRouteQuery(cardProgramRoutes.listPrograms, {});
}

/** At the default `position`, the notification would cover the pager and the buttons of a dialog. */
function showResult(message: string, color?: string): void {
  notifications.clean();
  notifications.show({ message, color, position: 'top-center' });
}

/** A mutation that stays pending until the active queries have been refetched. */
export function useAction<TInput = void, TResult = unknown>(
  sendRequest: (input: TInput) => Promise<TResult>,
  successMessage?: string,
) {
  const { t } = useTranslation('backOffice');
  const queryClient = useQueryClient();
  const refetchLists = () => queryClient.invalidateQueries({ queryKey: [QUERY_SCOPE] });
  return useMutation({
    mutationFn: sendRequest,
    async onSuccess() {
      await refetchLists();
      showResult(successMessage ?? t('saved'));
    },
    async onError(error) {
      const problemCode = getProblemCode(error);
      if (problemCode !== 'already-decided' && problemCode !== 'item-changed') return;
      await refetchLists();
      // The refetch unmounts the row that would render this error.
      if (problemCode === 'already-decided') showResult(t('problems.already-decided'), 'warning');
    },
  });
}
