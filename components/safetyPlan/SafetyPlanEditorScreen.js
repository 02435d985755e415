import { View } from 'react-native';
import {
  Button,
  Divider,
  ListRow,
  QueryView,
  Screen,
  ScreenHeader,
  Skeleton,
  Typography,
} from '../ui/index.js';
import { PlanSectionCard } from './PlanSectionCard.js';
import { useSafetyPlan } from './useSafetyPlan.js';

export function SafetyPlanEditorScreen({ navigation }) {
  const query = useSafetyPlan();
  return (
    <Screen
      header={<ScreenHeader title="Edit my plan" onBack={navigation.goBack} />}
      action={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Typography color="textSecondary">
        Write it in a steadier moment, alone or with someone you trust. Every part is optional.
      </Typography>
      <QueryView query={query} skeleton={<Skeleton height={180} count={3} />}>
        {(sections) =>
          sections.map((section) => (
            <EditableSection
              key={section.id}
              section={section}
              onOpenItem={(itemId) =>
                navigation.navigate('SafetyPlanItem', { section: section.id, itemId })
              }
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}

function EditableSection({ section, onOpenItem }) {
  return (
    <PlanSectionCard section={section}>
      {section.items.length === 0 ? (
        <Typography variant="secondary">{section.question}</Typography>
      ) : (
        <View>
          {section.items.map((item) => (
            <View key={item.id}>
              <Divider />
              <ListRow
                title={item.text}
                subtitle={item.phoneNumber}
                onPress={() => onOpenItem(item.id)}
              />
            </View>
          ))}
        </View>
      )}
      <Button
        isSmall
        variant="tonal"
        icon="plus"
        label={section.addLabel}
        onPress={() => onOpenItem()}
      />
    </PlanSectionCard>
  );
}
