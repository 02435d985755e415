import { useEffect, useEffectEvent } from 'react';
import PRESET_TAGS from '../../content/moodTags.json' with { type: 'json' };
import {
  getMoodCheckIn,
  getRecentMoodTags,
  saveMoodCheckIn,
} from '../../database/moodRepository.js';
import { addMoodTag, moodCheckInSchema } from '../../domain/mood.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { useEntryForm } from '../../hooks/useEntryForm.js';

/** initialScore, the face that was pressed to open the form, replaces the score of a stored draft. */
export function useMoodCheckInForm({ checkInId, initialScore }) {
  // Recent tags are only suggestions, so a failed query leaves the presets.
  const { data: recentTags = [] } = useDatabaseQuery(['recentMoodTags'], getRecentMoodTags);
  const knownTags = [...PRESET_TAGS, ...recentTags];
  const mergeTagInput = ({ tags, tagInput }) => addMoodTag(tags, tagInput, knownTags);
  const form = useEntryForm({
    entryId: checkInId,
    newEntryDraftKey: 'moodCheckIn',
    defaultValues: { score: null, tags: [], tagInput: '', note: '' },
    schema: moodCheckInSchema,
    selectFields: (values) => ({ ...values, tags: mergeTagInput(values) }),
    getEntry: getMoodCheckIn,
    saveEntry: saveMoodCheckIn,
  });

  const isLoaded = form.query.isSuccess;
  const applyScore = useEffectEvent((score) => form.updateValues({ score }));
  useEffect(() => {
    if (isLoaded && initialScore) {
      applyScore(initialScore);
    }
  }, [isLoaded, initialScore]);

  function submitTagInput() {
    if (form.validateFields(['tags'])) {
      form.updateValues({ tags: mergeTagInput(form.values), tagInput: '' });
    }
  }

  return { ...form, tagOptions: [...new Set([...knownTags, ...form.values.tags])], submitTagInput };
}
