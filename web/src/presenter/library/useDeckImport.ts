import { getErrorCode } from '@cuelight/domain/errors';
import {
  BYTES_PER_MEGABYTE,
  getEffectivePlan,
  PLAN_LIMITS,
  type PlanLimits,
} from '@cuelight/domain/plans';
import { useState } from 'preact/hooks';
import { getErrorMessage } from '../../shared/errorMessages';
import { formatNumber } from '../../shared/localization';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';

export function formatMegabytes(sizeBytes: number): string {
  const options = { style: 'unit', unit: 'megabyte', maximumFractionDigits: 1 } as const;
  return formatNumber(sizeBytes / BYTES_PER_MEGABYTE, options);
}

function describeRefusal(error: unknown, limits: PlanLimits): string {
  switch (getErrorCode(error)) {
    case 'invalidInput':
      return t('upload.emptyFile');
    case 'fileTooLarge':
      return t(limits === PLAN_LIMITS.free ? 'upload.tooLargeForFree' : 'upload.tooLarge', {
        maxSize: formatMegabytes(limits.maxUploadBytes),
        proMaxSize: formatMegabytes(PLAN_LIMITS.pro.maxUploadBytes),
      });
    default:
      return getErrorMessage(error);
  }
}

export type DeckImport = ReturnType<typeof useDeckImport>;

/** Starts imports, and keeps the reasons for the files that were refused. */
export function useDeckImport() {
  const { profile, uploads } = usePresenter();
  const limits = PLAN_LIMITS[getEffectivePlan(profile, Date.now())];
  const [refusals, setRefusals] = useState<{ fileName: string; reason: string }[]>([]);
  const [isStarting, setIsStarting] = useState(false);

  async function importFiles(files: File[], replacedDeckId?: string): Promise<void> {
    setRefusals([]);
    setIsStarting(true);
    // One at a time, so that the first files get the plan's remaining decks.
    for (const file of files) {
      await uploads.importFile(file, limits, replacedDeckId).catch((error: unknown) => {
        const refusal = { fileName: file.name, reason: describeRefusal(error, limits) };
        setRefusals((previousRefusals) => [...previousRefusals, refusal]);
      });
    }
    setIsStarting(false);
  }

  return { limits, refusals, isStarting, importFiles };
}
