import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useServices} from '@/services/ServicesContext';

export const PUSH_PERMISSION_QUERY_KEY = ['pushPermission'];

/** Returns undefined until the first check. `FastingLifecycle` checks again on every foreground. */
export function usePushPermission() {
  const {pushService} = useServices();
  return useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: () => pushService.permission(),
  }).data;
}

/** Returns a mutation that shows the system prompt if it can, and resolves to the permission. */
export function useRequestPushPermission() {
  const {pushService} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushService.permission({shouldRequest: true}),
    onSuccess: permission => {
      queryClient.setQueryData(PUSH_PERMISSION_QUERY_KEY, permission);
    },
  });
}
