import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSosActions } from '../../contexts/SosContext.js';
import { isSosUrl } from '../../domain/deepLinks.js';

/** Opens SOS for the app icon's quick action and for stillpaw://sos, at launch and afterward. */
export function useSosShortcuts() {
  const { links, quickActions } = useServices();
  const { openSos } = useSosActions();

  useEffect(() => {
    quickActions.registerSosAction().catch(() => {
      // The system keeps an earlier registration, and the next launch registers again.
    });
    return quickActions.subscribeToSosAction(openSos);
  }, [quickActions, openSos]);

  useEffect(() => {
    function handleUrl(url) {
      if (url && isSosUrl(url)) {
        openSos();
      }
    }
    links.getLaunchUrl().then(handleUrl, () => {
      // The app opens on its first screen, which has the SOS button.
    });
    return links.subscribeToUrls(handleUrl);
  }, [links, openSos]);
}
