import { StyleSheet, View } from 'react-native';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { Heading, Notice, OptionCard, SelectionMark, Typography } from '../ui/index.js';
import { PetOverview, describeProfile } from './PetOverview.js';

function PetOption({ caption, state, isSelected, onPress }) {
  const today = useLocalDate();
  return (
    <OptionCard
      label={`${caption}: ${state.pet.name}, ${describeProfile(state.profile, today)}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <PetOverview caption={caption} {...state} style={styles.overview} />
      <SelectionMark isSelected={isSelected} />
    </OptionCard>
  );
}

/** storedState and importedState are each { pet, profile }. */
export function PetChoice({ storedState, importedState, shouldReplacePet, onChange }) {
  return (
    <View style={styles.stack}>
      <View>
        <Heading variant="section">Which puppy stays with you?</Heading>
        <Typography variant="secondary">
          Her room, coins and streak come with her, and so do your settings.
        </Typography>
      </View>
      <View role="radiogroup" aria-label="Which puppy stays with you?" style={styles.stack}>
        <PetOption
          caption="On this phone"
          state={storedState}
          isSelected={!shouldReplacePet}
          onPress={() => onChange(false)}
        />
        <PetOption
          caption="From the file"
          state={importedState}
          isSelected={shouldReplacePet}
          onPress={() => onChange(true)}
        />
      </View>
      {shouldReplacePet && (
        <Notice
          message={`This replaces ${storedState.pet.name} and the coins and streak on this phone. It can’t be undone.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 10 }, overview: { flex: 1 } });
