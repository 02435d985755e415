import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import {
  BottomBar,
  Button,
  Notice,
  PuppyMessage,
  ScreenHeader,
  ScrollContent,
} from '../ui/index.js';

const TITLE = 'Nicely done.';

export function ExerciseClosing({ exercise, saveMutation, onRepeat, onClose }) {
  useAnnouncement(TITLE);
  return (
    <>
      <ScreenHeader onClose={onClose} />
      <ScrollContent>
        <PuppyMessage
          isSpacious
          pose="happy"
          overline={exercise.title}
          title={TITLE}
          message="Let your breath find its own pace again, and notice how you feel."
        />
        {saveMutation.isError && (
          <Notice
            tone="red"
            message="This couldn’t be counted toward today’s goals."
            actionLabel="Try again"
            onAction={() => saveMutation.mutate()}
          />
        )}
        <Button variant="text" icon="rotate-cw" label="Breathe again" onPress={onRepeat} />
      </ScrollContent>
      <BottomBar hasFade={false}>
        <Button label="Done" onPress={() => onClose()} />
      </BottomBar>
    </>
  );
}
