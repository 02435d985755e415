/** headTilt is the range of the head's rotation over one breath. */
export const SITTING_POSES = {
  idle: { eyeShape: 'open', wagPeriodMs: 2200, headTilt: ['0deg', '1.5deg'] },
  happy: {
    eyeShape: 'smiling',
    wagPeriodMs: 320,
    headTilt: ['-6deg', '4deg'],
    isMouthOpen: true,
    isHopping: true,
  },
  eager: { eyeShape: 'open', wagPeriodMs: 800, headTilt: ['-2deg', '2deg'], isMouthOpen: true },
  curious: { eyeShape: 'open', wagPeriodMs: 480, headTilt: ['11deg', '-9deg'], isMouthOpen: true },
  gentle: { eyeShape: 'open', wagPeriodMs: 3600, headTilt: ['-9deg', '-7deg'] },
  nuzzling: { eyeShape: 'smiling', wagPeriodMs: 1400, headTilt: ['-11deg', '-3deg'] },
};
