import { StyleSheet, View } from 'react-native';
import { useSosState } from '../../contexts/SosContext.js';
import { useBottomBarLayout } from '../ui/index.js';
import { SosLauncher } from './SosLauncher.js';
import { SosOverlay } from './SosOverlay.js';

/** Layers the SOS button and session over `children`, which stay mounted and keep their state. */
export function SosHost({ children }) {
  const { isSosOpen, initialTool, isLauncherVisible } = useSosState();
  const { margin, bottomOffset } = useBottomBarLayout();
  return (
    <>
      {/* collapsable={false} keeps the native hierarchy unchanged when aria-hidden changes. */}
      <View aria-hidden={isSosOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isLauncherVisible && !isSosOpen && (
        <SosLauncher style={[styles.launcher, { right: margin, bottom: bottomOffset }]} />
      )}
      {isSosOpen && <SosOverlay initialTool={initialTool} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  launcher: { position: 'absolute' },
});
