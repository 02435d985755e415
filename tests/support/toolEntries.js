export const THOUGHT_RECORD = {
  id: 'record',
  situation: 'A meeting',
  thought: 'I will go blank',
  emotion: 'Anxiety',
  intensityBefore: 80,
  evidenceFor: '',
  evidenceAgainst: '',
  balancedThought: 'I know this topic',
  intensityAfter: 40,
};

export const WORRY = {
  id: 'worry',
  text: 'The rent',
  isActionable: true,
  plan: 'Call the landlord',
  planAt: null,
  isReminderEnabled: false,
};

export const MOOD_CHECK_IN = { id: 'checkIn', score: 2, tags: [], note: '' };

export const JOURNAL_ENTRY = { id: 'entry', title: '', body: 'A quiet day' };
