import { useViewport } from '../../contexts/ViewportContext.js';
import { useCrisisCountry } from '../../hooks/useCrisisCountry.js';
import { ContactButtons } from '../crisis/ContactButtons.js';
import { createCallContact } from '../crisis/contacts.js';
import { CrisisContacts } from '../crisis/CrisisContacts.js';
import { BulletList, Button, Screen, ScreenHeader, Skeleton, Typography } from '../ui/index.js';
import { ImmediateStepsCard } from './ImmediateStepsCard.js';
import { PlanSectionCard } from './PlanSectionCard.js';
import { useSafetyPlan } from './useSafetyPlan.js';

/**
 * Uses no navigation, so that the SOS overlay can render it. The crisis lines need no database and
 * are present in every state.
 */
export function SafetyPlanView({ onClose, onEdit }) {
  const country = useCrisisCountry();
  const { isCompact } = useViewport();
  const query = useSafetyPlan();
  const sections = query.data?.filter((section) => section.items.length > 0) ?? [];
  const hasPlan = sections.length > 0;
  const isPlanMissing = !query.isPending && !hasPlan;
  // Without a plan, a small screen shows the call buttons first, so that they need no scrolling.
  const areCrisisLinesFirst = isCompact && isPlanMissing;

  return (
    <Screen
      header={<ScreenHeader title="My safety plan" onClose={onClose} />}
      action={<PlanAction query={query} hasPlan={hasPlan} onEdit={onEdit} />}
    >
      {isPlanMissing && (
        <Typography color="textSecondary">
          {query.isError
            ? 'It didn’t load, but help is still here.'
            : 'No plan yet, but help is still here.'}
        </Typography>
      )}
      {areCrisisLinesFirst && <CrisisContacts country={country} />}
      {query.isPending && <Skeleton height={160} />}
      {isPlanMissing && <ImmediateStepsCard />}
      {sections.map((section) => (
        <PlanSectionCard key={section.id} section={section}>
          {section.id === 'contacts' ? (
            section.items.map(({ id, text, phoneNumber }) => (
              <ContactButtons
                key={id}
                contacts={[createCallContact({ phoneNumber, name: text })]}
              />
            ))
          ) : (
            <BulletList texts={section.items.map((item) => item.text)} bulletColor={section.tone} />
          )}
        </PlanSectionCard>
      ))}
      {!areCrisisLinesFirst && <CrisisContacts country={country} />}
    </Screen>
  );
}

function PlanAction({ query, hasPlan, onEdit }) {
  if (query.isError) {
    return (
      <Button
        variant="secondary"
        icon="refresh-cw"
        label="Try again"
        onPress={() => query.refetch()}
      />
    );
  }
  if (query.isPending || !onEdit) {
    return null;
  }
  const label = hasPlan ? 'Edit my plan' : 'Make my plan';
  return <Button variant="secondary" icon="edit-3" label={label} onPress={onEdit} />;
}
