import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { SleepMarks } from '../illustrations/effects/SleepMarks.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Touchable } from '../ui/index.js';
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
      <Touchable
        label={`${isSleeping ? 'Wake' : 'Pet'} ${pet.name}`}
        onPress={onPress}
        style={styles.button}
      >
        <Puppy
          breed={pet.breed}
          pose={reaction?.pose ?? POSES_BY_STATUS[status]}
          size={size}
          isAnimated={isAnimated}
        />
        {isSleeping && (
          <SleepMarks size={0.24 * size} isAnimated={isAnimated} style={styles.sleepMarks} />
        )}
      </Touchable>
      {reaction && (
        <Fragment key={reaction.sequenceNumber}>
          {reaction.particles && (
            <ParticleBurst variant={reaction.particles} radius={0.72 * size} />
          )}
          <SpeechBubble text={reaction.line} style={styles.bubble} />
        </Fragment>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'flex-end' },
  sleepMarks: { position: 'absolute', top: '30%', left: '62%' },
  bubble: { position: 'absolute', bottom: '97%', left: '-45%', right: '-45%' },
});
