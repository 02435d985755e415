export function usePremium() {
  return { hasPremium: false, isLoading: false };
}
