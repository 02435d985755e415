import { useState } from 'react';
import { getPet } from '../../database/petRepository.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { useProfileQuery } from '../../hooks/useProfile.js';
import { Button, Card, Notice, QueryView, Screen, StepHeader, Typography } from '../ui/index.js';
import { EntryCountsCard } from './EntryCountsCard.js';
import { PetChoice } from './PetChoice.js';
import { PetOverview } from './PetOverview.js';

export function ImportPreview({ exportData, importMutation, onBack }) {
  const profile = useProfileQuery().data;
  const petQuery = useDatabaseQuery(['pet'], getPet);
  const [shouldReplacePet, setShouldReplacePet] = useState(profile === null);
  const importedState = { pet: exportData.tables.pet[0], profile: exportData.tables.profile[0] };

  return (
    <Screen
      // A new key scrolls back to the top, where the error is.
      key={importMutation.isError ? 'error' : 'preview'}
      header={<StepHeader title="Import" onBack={onBack} />}
      action={
        petQuery.isSuccess && (
          <Button
            label={importMutation.isError ? 'Try again' : 'Import this file'}
            isLoading={importMutation.isPending}
            onPress={() => importMutation.mutate({ exportData, shouldReplacePet })}
          />
        )
      }
    >
      {importMutation.isError && (
        <Notice
          tone="red"
          message="The import didn’t finish, and nothing was changed. If your phone’s storage is full, free up some space."
        />
      )}
      <QueryView query={petQuery}>
        {(pet) =>
          pet && profile ? (
            <PetChoice
              storedState={{ pet, profile }}
              importedState={importedState}
              shouldReplacePet={shouldReplacePet}
              onChange={setShouldReplacePet}
            />
          ) : (
            <Card tone="green">
              <PetOverview caption="Ready to come home" {...importedState} />
            </Card>
          )
        }
      </QueryView>
      <EntryCountsCard exportData={exportData} />
      <Typography variant="secondary">
        {profile
          ? 'These join the entries on this phone. If one is in both places, the newer edit stays.'
          : 'Your settings come along too. If you have Premium, restore it in Settings afterward.'}
      </Typography>
      {profile && exportData.tables.drafts.length > 0 && (
        <Typography variant="secondary">
          A draft on this phone is never replaced. If you have one of the same kind here, finish it
          first to get the one in the file too.
        </Typography>
      )}
    </Screen>
  );
}
