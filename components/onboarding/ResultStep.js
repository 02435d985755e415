import { calculateGad7Score } from '../../domain/gad7.js';
import { useTapGuard } from '../../hooks/useTapGuard.js';
import { Gad7ResultView } from '../gad7/Gad7ResultView.js';
import { Button, ListGroup, ListRow, Screen, StepHeader } from '../ui/index.js';

export function ResultStep({ answers, onBack, onContinue }) {
  // A double tap on "Next" would otherwise skip the score and its crisis link.
  const isGuarded = useTapGuard();
  const result = { checkpoint: 'day1', total: calculateGad7Score(answers) };
  return (
    <Screen
      header={<StepHeader onBack={onBack} />}
      action={<Button label="Meet the litter" disabled={isGuarded} onPress={onContinue} />}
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
