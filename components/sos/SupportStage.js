import { useViewport } from '../../contexts/ViewportContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTapGuard } from '../../hooks/useTapGuard.js';
import { GuardedButton, ListGroup, ListRow, PuppyMessage, ScrollContent } from '../ui/index.js';
import { SosFooter } from './SosFooter.js';

const TITLE = 'That’s okay.\nI’m still here.';

const GROUNDING_SUGGESTION = {
  tool: 'grounding',
  icon: 'eye',
  description: 'Ground with your senses',
};
const STOP_SUGGESTION = { tool: 'stop', icon: 'octagon', description: 'Slow down with STOP' };

export function SupportStage({ session, onHelpPress }) {
  const { isCompact } = useViewport();
  const suggestion = session.record.tool === 'grounding' ? STOP_SUGGESTION : GROUNDING_SUGGESTION;
  // The rows appear at the position of the answer "No".
  const isGuarded = useTapGuard();
  useAnnouncement(TITLE);

  return (
    <>
      <ScrollContent>
        <PuppyMessage
          title={TITLE}
          message={
            isCompact ? undefined : 'Some waves take longer. You haven’t done anything wrong.'
          }
        />
        <ListGroup>
          <ListRow
            icon="wind"
            title="Keep breathing"
            subtitle="For as long as you like"
            disabled={isGuarded}
            onPress={() => session.selectTool('breathe')}
          />
          <ListRow
            icon={suggestion.icon}
            tone="gold"
            title="Try another skill"
            subtitle={suggestion.description}
            disabled={isGuarded}
            onPress={() => session.selectTool(suggestion.tool)}
          />
          <ListRow
            icon="phone"
            tone="red"
            title="Talk to a person"
            subtitle="A crisis line, day or night"
            disabled={isGuarded}
            onPress={onHelpPress}
          />
        </ListGroup>
      </ScrollContent>
      <SosFooter>
        <GuardedButton variant="text" label="Finish for now" onPress={session.requestClose} />
      </SosFooter>
    </>
  );
}
