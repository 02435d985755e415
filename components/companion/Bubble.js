import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useStyles } from '../ui/index.js';

const RADIUS = 22;
const TAIL_RADIUS = 6;

/** Screen readers announce `label` instead of the children. */
export function Bubble({ isUser = false, label, children }) {
  const styles = useStyles(createStyles);
  const { hasLargeText } = useViewport();
  return (
    <View
      accessible
      role="article"
      aria-label={label}
      style={[
        styles.bubble,
        hasLargeText && styles.wideBubble,
        isUser ? styles.user : styles.companion,
      ]}
    >
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bubble: { maxWidth: '84%', paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADIUS },
    wideBubble: { maxWidth: '96%' },
    user: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: TAIL_RADIUS,
      backgroundColor: colors.primary,
    },
    companion: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: TAIL_RADIUS,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
