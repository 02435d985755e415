import CONTENT from '../../content/safetyPlan.json' with { type: 'json' };
import { BulletList, Card, Heading } from '../ui/index.js';

export function ImmediateStepsCard() {
  return (
    <Card tone="green">
      <Heading variant="section">If it’s hard right now</Heading>
      <BulletList texts={CONTENT.immediateSteps} bulletColor="green" />
    </Card>
  );
}
