import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useMemo } from 'react';
import { DEFAULT_SETTINGS } from '../domain/settings.js';
import { useServices } from './ServicesContext.js';

const QUERY_KEY = ['settings'];

const SettingsContext = createContext(null);

/** Settings live outside the database because SOS needs them. A failed read yields the defaults. */
export function SettingsProvider({ children }) {
  const { settingsStore } = useServices();
  const queryClient = useQueryClient();
  const { data: settings = DEFAULT_SETTINGS, isPending: isLoading } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => settingsStore.readSettings(),
  });
  const { mutate: writeSettings, isError: hasWriteError } = useMutation({
    mutationFn: (nextSettings) => settingsStore.writeSettings(nextSettings),
  });

  // A change applies at once, also when the write fails; hasWriteError reports the failure.
  const updateSettings = useCallback(
    (changes) => {
      const currentSettings = queryClient.getQueryData(QUERY_KEY) ?? DEFAULT_SETTINGS;
      const nextSettings = { ...currentSettings, ...changes };
      queryClient.setQueryData(QUERY_KEY, nextSettings);
      writeSettings(nextSettings);
    },
    [queryClient, writeSettings],
  );

  const value = useMemo(
    () => ({ settings, updateSettings, isLoading, hasWriteError }),
    [settings, updateSettings, isLoading, hasWriteError],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings() {
  return useContext(SettingsContext);
}
