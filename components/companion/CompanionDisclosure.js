import { CONTEXT_MESSAGE_COUNT } from '../../domain/companion.js';
import { ListGroup, ListRow } from '../ui/index.js';

/** What the user consents to. A change of substance needs a new CONSENT_NOTICE_VERSION. */
export function CompanionDisclosure() {
  return (
    <ListGroup>
      <ListRow
        icon="cpu"
        tone="purple"
        title="An AI, for adults"
        subtitle="It can be wrong, and it doesn’t give medical advice."
      />
      <ListRow
        icon="send"
        tone="green"
        title="Messages leave your phone"
        subtitle={`The last ${CONTEXT_MESSAGE_COUNT} go to our server and its AI model provider to get a reply. Our server doesn’t keep them.`}
      />
      <ListRow
        icon="phone"
        tone="red"
        title="Not for emergencies"
        subtitle="In a crisis, tap the phone button to reach a person."
      />
    </ListGroup>
  );
}
