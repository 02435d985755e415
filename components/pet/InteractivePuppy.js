import { StyleSheet } from 'react-native';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { SleepMarks } from '../illustrations/effects/SleepMarks.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { FadeIn, Touchable } from '../ui/index.js';
import { SpeechBubble } from './SpeechBubble.js';

const POSES_BY_STATUS = {
  idle: 'idle',
  ready: 'eager',
  returned: 'happy',
  gentle: 'gentle',
  sleeping: 'sleeping',
};

/** Fills a square parent of `size`. */
export function InteractivePuppy({ pet, status, reaction, size, isAnimated, onPress }) {
  const isSleeping = status === 'sleeping';
  return (
    <>
      {reaction?.particles && (
        <ParticleBurst
          key={reaction.sequenceNumber}
          variant={reaction.particles}
          radius={0.78 * size}
        />
      )}
      <Touchable
        label={`${isSleeping ? 'Wake' : 'Pet'} ${pet.name}`}
        onPress={onPress}
        style={styles.button}
      >
        <FadeIn key={isSleeping}>
          <Puppy
            breed={pet.breed}
            pose={reaction?.pose ?? POSES_BY_STATUS[status]}
            size={size}
            isAnimated={isAnimated}
          />
        </FadeIn>
        {isSleeping && (
          <SleepMarks size={0.24 * size} isAnimated={isAnimated} style={styles.sleepMarks} />
        )}
      </Touchable>
      {reaction && <SpeechBubble text={reaction.line} style={styles.bubble} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'flex-end' },
  sleepMarks: { position: 'absolute', top: '30%', left: '62%' },
  bubble: { position: 'absolute', bottom: '97%', left: '-45%', right: '-45%' },
});
