import { ScrollView, StyleSheet } from 'react-native';
import { RADII, Typography, useStyles } from '../ui/index.js';

export function ExerciseInstructions({ text }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      <Typography variant="secondary" color="textPrimary">
        {text}
      </Typography>
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // maxHeight keeps the inputs visible above the keyboard and at large text sizes.
    container: {
      flexGrow: 0,
      maxHeight: '25%',
      borderRadius: RADII.field,
      backgroundColor: colors.greenContainer,
    },
    content: { paddingHorizontal: 18, paddingVertical: 12 },
  });
