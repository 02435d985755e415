import { ImportIntroduction } from './ImportIntroduction.js';
import { ImportPreview } from './ImportPreview.js';
import { ImportResult } from './ImportResult.js';
import { useDataImport, useExportSelection } from './useDataImport.js';

/** During onboarding there is no result view: the imported profile switches the navigator to Home. */
export function ImportScreen({ navigation }) {
  const selectionMutation = useExportSelection();
  const importMutation = useDataImport();

  function discardSelection() {
    if (!importMutation.isPending) {
      selectionMutation.reset();
      importMutation.reset();
    }
  }

  if (importMutation.isSuccess) {
    return <ImportResult writtenRowCounts={importMutation.data} onClose={navigation.goBack} />;
  }
  if (selectionMutation.data) {
    return (
      <ImportPreview
        exportData={selectionMutation.data}
        importMutation={importMutation}
        onBack={discardSelection}
      />
    );
  }
  return <ImportIntroduction selectionMutation={selectionMutation} onBack={navigation.goBack} />;
}
