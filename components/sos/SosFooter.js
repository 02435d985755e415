import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../../contexts/ViewportContext.js';
import { SPACING } from '../ui/index.js';

/** The controls at the bottom of a stage, which never scroll. */
export function SosFooter({ style, children }) {
  const insets = useSafeAreaInsets();
  const { isCompact } = useViewport();
  const gap = isCompact ? 8 : 12;
  return (
    <View style={[styles.footer, { gap, paddingBottom: Math.max(insets.bottom + 3, 11) }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: SPACING.screen } });
