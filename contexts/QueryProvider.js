import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

// The default networkMode pauses every query while offline, local database reads included.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false, staleTime: Infinity },
  mutations: { networkMode: 'always' },
};

export function QueryProvider({ children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
