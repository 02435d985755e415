import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

export function useIsOnline() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribeToConnectivity(setIsOnline), [network]);
  return isOnline;
}
