export const REFLECTION_PROMPTS = {
  checkin: 'How was it to check in?',
  breathe: 'How does your body feel now?',
  lesson: 'What would you like to remember?',
  journal: 'How was it to write things down?',
  thought: 'What looks a little different now?',
  worry: 'How does that worry feel now?',
};
