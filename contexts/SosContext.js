import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

// State and actions are separate contexts, so opening SOS does not render the action's consumers.
const SosStateContext = createContext(null);
const SosActionsContext = createContext(null);

export function SosProvider({ children }) {
  const [initialTool, setInitialTool] = useState(null);
  const [isLauncherVisible, setIsLauncherVisible] = useState(true);

  const state = useMemo(
    () => ({ isSosOpen: initialTool !== null, initialTool, isLauncherVisible }),
    [initialTool, isLauncherVisible],
  );
  const actions = useMemo(
    () => ({
      /** `tool` is 'breathe', 'grounding', 'tipp' or 'stop'. A running session is left unchanged. */
      openSos(tool = 'breathe') {
        Keyboard.dismiss();
        setInitialTool((currentTool) => currentTool ?? tool);
      },
      closeSos: () => setInitialTool(null),
      setIsLauncherVisible,
    }),
    [],
  );

  return (
    <SosActionsContext value={actions}>
      <SosStateContext value={state}>{children}</SosStateContext>
    </SosActionsContext>
  );
}

export function useSosState() {
  return useContext(SosStateContext);
}

export function useSosActions() {
  return useContext(SosActionsContext);
}

/** Hides the floating SOS button while the caller, which must render its own, is mounted. */
export function useHiddenSosLauncher() {
  const { setIsLauncherVisible } = useSosActions();
  useLayoutEffect(() => {
    setIsLauncherVisible(false);
    return () => setIsLauncherVisible(true);
  }, [setIsLauncherVisible]);
}
