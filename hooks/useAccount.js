import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

const QUERY_KEY = ['account'];

/**
 * A query of { email, hasIdentity, revision }, read from the device. It updates after a sign-in, a
 * sign-out, the creation of a guest and a rejected token.
 */
export function useAccount() {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      apiClient.subscribeToAccount(() => queryClient.invalidateQueries({ queryKey: QUERY_KEY })),
    [apiClient, queryClient],
  );
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => apiClient.getAccount() });
}
