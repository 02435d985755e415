import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { ChatBubbles } from '../illustrations/ChatBubbles.js';
import { Chip, EmptyState, ScrollContent, useBottomBarLayout } from '../ui/index.js';

const STARTERS = [
  { text: 'I feel anxious', icon: 'activity', tone: 'green' },
  { text: 'I can’t sleep', icon: 'moon', tone: 'purple' },
  { text: 'I keep overthinking', icon: 'refresh-cw', tone: 'gold' },
  { text: 'I had a hard day', icon: 'cloud', tone: 'red' },
];

/** The empty conversation. A starter would replace the draft, so none is offered while there is one. */
export function ConversationStarters({ hasDraft, onStarterPress }) {
  const { isCompact } = useViewport();
  const { isKeyboardVisible } = useBottomBarLayout();
  return (
    <ScrollContent contentStyle={styles.content}>
      <EmptyState
        artwork={<ChatBubbles width={isCompact || isKeyboardVisible ? 100 : 240} />}
        title="Start wherever you are"
        message="A few words are enough."
        style={styles.emptyState}
      />
      {!hasDraft && (
        <View style={styles.starters}>
          {STARTERS.map(({ text, icon, tone }) => (
            <Chip
              key={text}
              label={text}
              icon={icon}
              tone={tone}
              onPress={() => onStarterPress(text)}
            />
          ))}
        </View>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  emptyState: { flexGrow: 0 },
  starters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
