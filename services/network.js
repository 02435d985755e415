import NetInfo from '@react-native-community/netinfo';

// The default reachability probe sends periodic requests to a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls listener(isOnline) with the current state and on each change. Unknown counts as online. */
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
