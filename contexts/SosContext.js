import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

// State and actions are separate contexts, so opening SOS does not render the action's consumers.
const SosStateContext = createContext(null);
const SosActionsContext = createContext(null);

/** A session in progress continues. A practice or an ended session is replaced by a new session. */
function getNextRequest(currentRequest, { tool, isPractice }) {
  if (currentRequest && !currentRequest.isPractice && !currentRequest.hasEnded) {
    return currentRequest;
  }
  const sessionIndex = currentRequest ? currentRequest.sessionIndex + 1 : 0;
  return { tool, isPractice, sessionIndex, hasEnded: false };
}

export function SosProvider({ children }) {
  const [request, setRequest] = useState(null);
  const [isLauncherVisible, setIsLauncherVisible] = useState(true);

  const state = useMemo(
    () => ({ isSosOpen: request !== null, request, isLauncherVisible }),
    [request, isLauncherVisible],
  );
  const actions = useMemo(() => {
    function openOverlay(options) {
      Keyboard.dismiss();
      setRequest((currentRequest) => getNextRequest(currentRequest, options));
    }
    return {
      openSos: () => openOverlay({ tool: 'breathe', isPractice: false }),
      /** Opens one of SOS_TOOLS with no outcome question and no session record. */
      openSkillPractice: (tool) => openOverlay({ tool, isPractice: true }),
      closeSos: () => setRequest(null),
      setHasSessionEnded: (hasEnded) =>
        setRequest((currentRequest) => currentRequest && { ...currentRequest, hasEnded }),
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
