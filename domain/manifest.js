import * as v from 'valibot';
import TRACKS from '../content/tracks.json' with { type: 'json' };
import { getMediaPath, mediaIdSchema } from './media.js';

export const LESSON_TOOLS = [
  'grounding',
  'journal',
  'moodCheckIn',
  'pacedBreathing',
  'safetyPlan',
  'sleepLibrary',
  'stop',
  'thoughtRecord',
  'tipp',
  'worryTree',
];

const textSchema = v.pipe(v.string(), v.nonEmpty());
const sleepKindSchema = v.picklist(['story', 'soundscape', 'bodyscan']);
const durationSchema = v.pipe(v.number(), v.gtValue(0));

const hasOwnAudioUrl = (item) => item.audioUrl === getMediaPath(item.id);

const blockSchema = v.variant('type', [
  v.object({ type: v.picklist(['paragraph', 'heading', 'example', 'caution']), text: textSchema }),
  v.object({ type: v.literal('steps'), items: v.pipe(v.array(textSchema), v.nonEmpty()) }),
]);

const lessonSchema = v.pipe(
  v.object({
    id: mediaIdSchema,
    trackId: v.picklist(TRACKS.map((track) => track.id)),
    order: v.pipe(v.number(), v.integer(), v.minValue(1)),
    title: textSchema,
    free: v.boolean(),
    summary: textSchema,
    body: v.pipe(v.array(blockSchema), v.nonEmpty()),
    keyIdea: textSchema,
    exercise: v.object({
      text: textSchema,
      tool: v.nullable(v.picklist(LESSON_TOOLS)),
      sleepKind: v.optional(sleepKindSchema),
    }),
    audioUrl: v.optional(v.string()),
    audioDurationSec: v.optional(durationSchema),
  }),
  v.check((lesson) => !lesson.audioUrl || (hasOwnAudioUrl(lesson) && lesson.audioDurationSec > 0)),
);

// An added item with a null audioUrl is invalid: its audio is bundled only in a later release.
const sleepItemSchema = v.pipe(
  v.object({
    id: mediaIdSchema,
    kind: sleepKindSchema,
    title: textSchema,
    description: textSchema,
    durationSec: durationSchema,
    free: v.boolean(),
    audioUrl: v.string(),
  }),
  v.check(hasOwnAudioUrl),
);

const insightSchema = v.object({
  id: textSchema,
  text: textSchema,
  date: v.optional(v.pipe(v.string(), v.isoDate())),
});

/** An array schema that drops invalid items, since a later release may define new kinds of them. */
function createLenientArraySchema(itemSchema) {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.filterItems((item) => item !== null),
  );
}

const manifestSchema = v.object({
  lessons: createLenientArraySchema(lessonSchema),
  sleepItems: createLenientArraySchema(sleepItemSchema),
  insights: createLenientArraySchema(insightSchema),
});

/** Returns the first item of each id that knownItems lacks. */
function selectNewItems(items, knownItems) {
  const knownIds = new Set(knownItems.map((item) => item.id));
  const newItems = [];
  for (const item of items) {
    if (!knownIds.has(item.id)) {
      knownIds.add(item.id);
      newItems.push(item);
    }
  }
  return newItems;
}

function selectAdditions(content, bundledContent) {
  return {
    lessons: selectNewItems(content.lessons, bundledContent.lessons),
    sleepItems: selectNewItems(content.sleepItems, bundledContent.sleepItems),
    insights: selectNewItems(content.insights, bundledContent.insights),
  };
}

/**
 * Returns the valid items of `manifest` that bundledContent lacks. Throws a ValiError unless
 * `manifest` is an object with the arrays lessons, sleepItems and insights.
 */
export function parseManifestAdditions(manifest, bundledContent) {
  return selectAdditions(v.parse(manifestSchema, manifest), bundledContent);
}

/** A stored addition can be bundled after an app update. The bundled item takes precedence. */
export function mergeContent(bundledContent, storedAdditions) {
  const additions = selectAdditions(storedAdditions, bundledContent);
  return {
    lessons: [...bundledContent.lessons, ...additions.lessons],
    sleepItems: [...bundledContent.sleepItems, ...additions.sleepItems],
    insights: [...bundledContent.insights, ...additions.insights],
  };
}
