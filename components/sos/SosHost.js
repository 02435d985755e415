import { Activity } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSosState } from '../../contexts/SosContext.js';
import { FloatingSosLauncher } from './SosLauncher.js';
import { SosOverlay } from './SosOverlay.js';
import { useSosShortcuts } from './useSosShortcuts.js';

/** Layers the SOS button and session over `children`, which stay mounted and keep their state. */
export function SosHost({ children }) {
  const { isSosOpen, request, isLauncherVisible } = useSosState();
  useSosShortcuts();
  return (
    <>
      {/* collapsable={false} keeps the native hierarchy unchanged when aria-hidden changes. */}
      <View aria-hidden={isSosOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isLauncherVisible && !isSosOpen && <FloatingSosLauncher />}
      {/* React renders the next session while idle, and runs none of its effects until it opens. */}
      <Activity key={request.sessionIndex} mode={isSosOpen ? 'visible' : 'hidden'}>
        <View aria-hidden={!isSosOpen} collapsable={false} style={StyleSheet.absoluteFill}>
          <SosOverlay initialTool={request.tool} isPractice={request.isPractice} />
        </View>
      </Activity>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
