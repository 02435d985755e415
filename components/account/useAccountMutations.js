import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';

/** Takes an email address. Its result is { email, sentAt }, with sentAt in epoch ms. */
export function useCodeRequestMutation() {
  const { apiClient, clock } = useServices();
  return useMutation({
    async mutationFn(email) {
      await apiClient.requestSignInCode(email);
      return { email, sentAt: clock.getTimestamp().epochMs };
    },
  });
}

export function useSignInMutation() {
  return useMutation({ mutationFn: useServices().apiClient.verifySignInCode });
}

export function useSignOutMutation() {
  return useMutation({ mutationFn: useServices().apiClient.signOut });
}

export function useAccountDeletionMutation() {
  return useMutation({ mutationFn: useServices().apiClient.deleteAccount });
}
