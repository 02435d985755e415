export const MANIFEST_ROUTE = 'GET /content/manifest';

export function createLesson(overrides) {
  return {
    id: 'panic-13',
    trackId: 'panic',
    order: 13,
    title: 'Panic on a ferry',
    free: true,
    summary: 'A summary',
    body: [{ type: 'paragraph', text: 'A paragraph.' }],
    keyIdea: 'An idea.',
    exercise: { text: 'An exercise.', tool: null },
    ...overrides,
  };
}

export function createManifest(overrides) {
  return { lessons: [], sleepItems: [], insights: [], ...overrides };
}

export const getIds = (items) => items.map((item) => item.id);
