import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

// State and actions are separate contexts, so opening SOS does not render the action's consumers.
const SosStateContext = createContext(null);
const SosActionsContext = createContext(null);

export function SosProvider({ children }) {
  const [request, setRequest] = useState(null);
  const [isLauncherVisible, setIsLauncherVisible] = useState(true);

  const state = useMemo(
    () => ({ isSosOpen: request !== null, request, isLauncherVisible }),
    [request, isLauncherVisible],
  );
  const actions = useMemo(() => {
    // A request during a running session leaves that session unchanged.
    function openOverlay(nextRequest) {
      Keyboard.dismiss();
      setRequest((currentRequest) => currentRequest ?? nextRequest);
    }
    return {
      openSos: () => openOverlay({ tool: 'breathe', isPractice: false }),
      /** Opens 'grounding', 'tipp' or 'stop' with no outcome question and no session record. */
      openSkillPractice: (tool) => openOverlay({ tool, isPractice: true }),
      closeSos: () => setRequest(null),
      setIsLauncherVisible,
    };
  }, []);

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
