import { exportCsvOperation, type CsvKind } from '@cuelight/domain/operations/summaries';
import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesProvider';
import { useLocaleSettings } from '../contexts/LocalizationProvider';
import { getAccountDirectories } from '../services/accountDirectories';
import { callOperation } from '../services/callOperation';
import { useCurrentUser } from './useCurrentUser';
import { useErrorToast } from './useErrorToast';

const EXPORT_TIMEOUT_MS = 120_000;

/** Shares a CSV file of one session or, if `sessionId` is null, of all sessions' leads. */
export function useCsvExportMutation(sessionId: string | null) {
  const { firebase, fileSystem, shareSheet } = useDependencies();
  const { uid } = useCurrentUser();
  const { language } = useLocaleSettings();
  return useMutation({
    mutationFn: async (kind: CsvKind) => {
      const { fileName, content } = await callOperation(
        firebase.functions,
        exportCsvOperation,
        { kind, sessionId, language },
        { timeoutMs: EXPORT_TIMEOUT_MS },
      );
      // The receiving app may read the file after the sheet closes, so it stays until sign-out.
      const directory = `${getAccountDirectories(fileSystem, uid).cacheDirectory}/exports`;
      const path = `${directory}/${fileName}`;
      await fileSystem.createDirectory(directory);
      await fileSystem.writeTextFile(path, content);
      await shareSheet.shareFile({ path, mimeType: 'text/csv', title: fileName });
    },
    onError: useErrorToast(),
  });
}
