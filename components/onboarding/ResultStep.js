import { calculateGad7Score } from '../../domain/gad7.js';
import { Gad7ResultView } from '../gad7/Gad7ResultView.js';
import { GuardedButton, ListGroup, ListRow, Screen, StepHeader } from '../ui/index.js';

export function ResultStep({ answers, onBack, onContinue }) {
  const result = { checkpoint: 'day1', total: calculateGad7Score(answers) };
  // Without the guard, a double tap on "Next" would skip the score and its crisis link.
  return (
    <Screen
      header={<StepHeader onBack={onBack} />}
      action={<GuardedButton label="Meet the litter" onPress={onContinue} />}
    >
      <Gad7ResultView comparison={{ result }}>
        <ListGroup>
          <ListRow
            icon="calendar"
            title="We’ll look again together"
            subtitle="On day 7 and day 30, side by side."
          />
        </ListGroup>
      </Gad7ResultView>
    </Screen>
  );
}
