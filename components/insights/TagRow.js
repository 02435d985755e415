import { StyleSheet, View } from 'react-native';
import { MOOD_SCORES } from '../../domain/mood.js';
import { formatCount } from '../../utils/formatting.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { Icon, RADII, useStyles } from '../ui/index.js';
import { GroupRow } from './GroupRow.js';

const FACE_SIZE = 32;
const MAXIMUM_SCORE = MOOD_SCORES.at(-1);

export function TagRow({ group: { key: tag, count, value } }) {
  const styles = useStyles(createStyles);
  const hasValue = value !== null;
  return (
    <GroupRow
      leading={
        hasValue ? (
          <MoodFace score={Math.round(value)} size={FACE_SIZE} />
        ) : (
          <View style={styles.emptyFace}>
            <Icon name="tag" size={14} color="textSecondary" />
          </View>
        )
      }
      name={tag}
      sampleText={formatCount(count, 'check-in')}
      valueText={hasValue ? value.toLocaleString(undefined, { minimumFractionDigits: 1 }) : null}
      unitText={`out of ${MAXIMUM_SCORE}`}
      fraction={value / MAXIMUM_SCORE}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    emptyFace: {
      width: FACE_SIZE,
      height: FACE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
  });
