import { StyleSheet, View } from 'react-native';

/** Wrapping rows of chips. For a single choice, pass role="radiogroup" and an aria-label. */
export function ChipGroup(viewProps) {
  return <View style={styles.group} {...viewProps} />;
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
