import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MovingBox } from '../illustrations/MovingBox.js';
import { Button, Heading, ListGroup, ListRow, Notice, Screen, ScreenHeader } from '../ui/index.js';
import { describeFileError } from './importLabels.js';

export function ImportIntroduction({ selectionMutation, onBack }) {
  const { isCompact } = useViewport();
  return (
    <Screen
      // A new key scrolls back to the top, where the error is.
      key={selectionMutation.isError ? 'error' : 'instructions'}
      header={<ScreenHeader title="Import" onBack={onBack} />}
      action={
        <Button
          label="Choose a file"
          isLoading={selectionMutation.isPending}
          onPress={() => selectionMutation.mutate()}
        />
      }
    >
      {selectionMutation.isError && (
        <Notice
          tone="red"
          message={`${describeFileError(selectionMutation.error)} Nothing was changed.`}
        />
      )}
      <View style={styles.introduction}>
        <MovingBox width={isCompact ? 120 : 300} />
        <Heading variant="section" align="center">
          Bring everything with you
        </Heading>
      </View>
      <ListGroup>
        <ListRow
          icon="share"
          title="Export on your old phone"
          subtitle="Tap “Export my data” in Settings."
        />
        <ListRow
          icon="smartphone"
          tone="gold"
          title="Save the file on this one"
          subtitle="Send it any way you trust."
        />
        <ListRow
          icon="eye"
          tone="purple"
          title="Look before you import"
          subtitle="You’ll see what it holds first. No entry here is ever deleted."
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 6, marginBottom: 4 },
});
