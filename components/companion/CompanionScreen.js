import { QueryView, Screen } from '../ui/index.js';
import { CompanionHeader } from './CompanionHeader.js';
import { ConsentView } from './ConsentView.js';
import { Conversation } from './Conversation.js';
import { ConversationSkeleton } from './ConversationSkeleton.js';
import { useConsentQuery } from './useCompanion.js';

export function CompanionScreen() {
  const consentQuery = useConsentQuery();
  return (
    <Screen
      hasBottomBar={false}
      isScrollable={false}
      header={<CompanionHeader hasConsent={consentQuery.data === true} />}
    >
      <QueryView query={consentQuery} skeleton={<ConversationSkeleton />}>
        {(hasConsent) => (hasConsent ? <Conversation /> : <ConsentView />)}
      </QueryView>
    </Screen>
  );
}
