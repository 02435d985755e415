import { StyleSheet } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { Notice, SPACING, ScreenHeader } from '../ui/index.js';

/** Reports a failed settings write in the header, which is visible at every scroll position. */
export function SettingsHeader({ title, onBack }) {
  const { hasWriteError, updateSettings } = useSettings();
  return (
    <>
      <ScreenHeader title={title} onBack={onBack} />
      {hasWriteError && (
        <Notice
          tone="red"
          message="Your change works for now, but it couldn’t be saved for next time."
          actionLabel="Try again"
          onAction={() => updateSettings({})}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.screen, marginBottom: SPACING.gap },
});
