import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { BREEDS } from '../../domain/breeds.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import {
  Card,
  Icon,
  MAXIMUM_FONT_SCALES,
  RADII,
  Typography,
  useArtworkHeight,
  useStyles,
} from '../ui/index.js';

const BREED_OPTIONS = {
  golden: { label: 'Golden', tone: 'gold' },
  corgi: { label: 'Corgi', tone: 'red' },
  beagle: { label: 'Beagle', tone: 'green' },
  husky: { label: 'Husky', tone: 'purple' },
};
const ROW_COUNT = 2;

export function BreedPicker({ selectedBreed, onSelect }) {
  const styles = useStyles(createStyles);
  const playHaptic = useHaptics();
  const isScreenVisible = useIsScreenVisible();
  const { hasLargeText } = useViewport();
  const artworkHeight = useArtworkHeight({
    reservedHeight: 464,
    minimumHeight: hasLargeText ? 190 : 106,
    maximumHeight: 280,
  });

  function handleSelect(breed) {
    playHaptic('selection');
    onSelect(breed);
  }

  return (
    <View role="radiogroup" aria-label="Your puppy" style={styles.grid}>
      {BREEDS.map((breed) => {
        const { label, tone } = BREED_OPTIONS[breed];
        const isSelected = breed === selectedBreed;
        return (
          <Card
            key={breed}
            role="radio"
            label={label}
            aria-checked={isSelected}
            tone={tone}
            onPress={() => handleSelect(breed)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Puppy
              breed={breed}
              pose={isSelected ? 'happy' : 'idle'}
              size={artworkHeight / ROW_COUNT}
              isAnimated={isScreenVisible}
            />
            <Typography variant="bodyStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
              {label}
            </Typography>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check" size={16} color="onPrimary" />
              </View>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    option: {
      flexBasis: '40%',
      flexGrow: 1,
      alignItems: 'center',
      gap: 0,
      padding: 7,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selectedOption: { borderColor: colors.primary },
    checkMark: {
      position: 'absolute',
      top: 9,
      right: 9,
      padding: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
