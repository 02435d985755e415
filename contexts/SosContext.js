import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

// State and actions are separate contexts, so opening SOS does not render the action's consumers.
const SosStateContext = createContext(null);
const SosActionsContext = createContext(null);

const BREATHING_OPTIONS = { tool: 'breathe', isPractice: false };

/** A closed request describes the session that the SOS button will open. */
function createClosedRequest(sessionIndex) {
  return { ...BREATHING_OPTIONS, sessionIndex, isOpen: false, hasEnded: false };
}

/** A session in progress continues. A practice or an ended session is replaced by a new session. */
function openRequest(request, options) {
  if (request.isOpen && !request.isPractice && !request.hasEnded) {
    return request;
  }
  if (!request.isOpen && !options.isPractice) {
    return { ...request, isOpen: true };
  }
  return { ...options, sessionIndex: request.sessionIndex + 1, isOpen: true, hasEnded: false };
}

export function SosProvider({ children }) {
  const [request, setRequest] = useState(() => createClosedRequest(0));
  const [isLauncherVisible, setIsLauncherVisible] = useState(true);

  const state = useMemo(
    () => ({ isSosOpen: request.isOpen, request, isLauncherVisible }),
    [request, isLauncherVisible],
  );
  const actions = useMemo(() => {
    function openOverlay(options) {
      Keyboard.dismiss();
      setRequest((currentRequest) => openRequest(currentRequest, options));
    }
    return {
      openSos: () => openOverlay(BREATHING_OPTIONS),
      /** Opens one of SOS_TOOLS with no outcome question and no session record. */
      openSkillPractice: (tool) => openOverlay({ tool, isPractice: true }),
      closeSos: () => setRequest(({ sessionIndex }) => createClosedRequest(sessionIndex + 1)),
      setHasSessionEnded: (hasEnded) =>
        setRequest((currentRequest) => ({ ...currentRequest, hasEnded })),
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
