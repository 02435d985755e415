import { StyleSheet, View } from 'react-native';
import { deleteDraft } from '../../database/draftRepository.js';
import { useEntryDeletion } from '../../hooks/useEntryDeletion.js';
import { Card, LabeledText, SIZES, Touchable } from '../ui/index.js';
import { DeleteButton } from './DeleteButton.js';
import { DeletionErrorNotice } from './DeletionErrorNotice.js';

/** `draft` is the result of useUnfinishedDraft. */
export function UnfinishedDraftCard({ draft, onPress }) {
  const deletion = useEntryDeletion({
    noun: 'draft',
    deleteEntry: (database, { id }) => deleteDraft(database, id),
  });
  return (
    <Card tone="gold">
      <View style={styles.row}>
        <Touchable label="Open your draft" onPress={onPress} style={styles.preview}>
          <LabeledText label="Where you left off" labelColor="gold" numberOfLines={2}>
            {draft.previewText}
          </LabeledText>
        </Touchable>
        <DeleteButton variant="plain" deletion={deletion} entryId={draft.draftKey} />
      </View>
      <DeletionErrorNotice deletion={deletion} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -10 },
  preview: { flex: 1, minHeight: SIZES.touchTarget },
});
