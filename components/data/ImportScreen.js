import { ImportIntroduction } from './ImportIntroduction.js';
import { ImportPreview } from './ImportPreview.js';
import { ImportResult } from './ImportResult.js';
import { useDataImport, useExportSelection } from './useDataImport.js';

/** During onboarding there is no result view: the imported profile switches the navigator to Home. */
export function ImportScreen({ navigation }) {
  const selection = useExportSelection();
  const dataImport = useDataImport();

  function discardSelection() {
    if (!dataImport.isPending) {
      selection.reset();
      dataImport.reset();
    }
  }

  if (dataImport.isSuccess) {
    return <ImportResult writtenRowCounts={dataImport.data} onClose={navigation.goBack} />;
  }
  if (selection.data) {
    return (
      <ImportPreview
        exportData={selection.data}
        dataImport={dataImport}
        onBack={discardSelection}
      />
    );
  }
  return <ImportIntroduction selection={selection} onBack={navigation.goBack} />;
}
