/** The pose, effects and text of each reaction kind. `particles` is a ParticleBurst variant. */
export const PET_REACTIONS = {
  greeting: {
    pose: 'happy',
    lines: ['You’re here!', 'There you are!', 'Hello, favorite person.', 'I saved you a spot.'],
  },
  gentleGreeting: {
    pose: 'gentle',
    lines: ['I’m right here.', 'We can just sit for a while.', 'No rush. I’ll stay close.'],
  },
  tap: {
    pose: 'happy',
    particles: 'hearts',
    haptic: 'light',
    lines: [
      'Ooh, right behind the ear.',
      'My tail does that by itself.',
      'Again, please!',
      'Best part of my day.',
      'I found a sock. It’s for you.',
      'Boop!',
      'You give very good pats.',
      'Want to stretch with me?',
    ],
  },
  gentleTap: {
    pose: 'nuzzling',
    haptic: 'light',
    lines: ['Lean on me. I’m very soft.', 'I’m glad you’re here.', 'Nothing to do right now.'],
  },
  wake: {
    pose: 'nuzzling',
    haptic: 'light',
    lines: ['Mm, hello. I’ll keep you company.', 'I was dreaming about you.'],
  },
  goal: {
    isCelebration: true,
    pose: 'happy',
    particles: 'confetti',
    haptic: 'success',
    lines: ['You did it!', 'I felt that in my tail!', 'One small step. Big wag.'],
  },
  allGoals: {
    isCelebration: true,
    pose: 'happy',
    particles: 'confetti',
    haptic: 'success',
    lines: ['All three! Happy dance!', 'Three for three. Zoomies!'],
  },
  gentleGoal: {
    pose: 'nuzzling',
    haptic: 'light',
    lines: ['That took something. I’m right here.'],
  },
  reflection: {
    pose: 'nuzzling',
    lines: ['Saved. I’ll keep it safe.'],
  },
  decor: {
    pose: 'curious',
    particles: 'hearts',
    lines: ['Ooh, is that new?', 'Sniff, sniff. I love it!', 'Our room looks so good.'],
  },
};
