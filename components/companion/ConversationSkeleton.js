import { StyleSheet, View } from 'react-native';
import { SCROLL_CONTENT_STYLE, Skeleton } from '../ui/index.js';

export function ConversationSkeleton() {
  return (
    <View style={SCROLL_CONTENT_STYLE}>
      <Skeleton height={70} style={styles.message} />
      <Skeleton height={116} style={styles.reply} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { width: '70%', alignSelf: 'flex-end', marginTop: 28 },
  reply: { width: '82%' },
});
