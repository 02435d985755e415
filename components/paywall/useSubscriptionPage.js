import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';

const SUBSCRIPTION_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** A mutation that opens the subscription page of `store`, 'apple' or 'google'. */
export function useSubscriptionPage(store) {
  const { links } = useServices();
  return useMutation({ mutationFn: () => links.openUrl(SUBSCRIPTION_URLS[store]) });
}
