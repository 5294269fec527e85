import { mdiAlertCircleOutline, mdiTrayArrowUp } from '@mdi/js';
import { useLayoutEffect, useState } from 'preact/hooks';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { Icon } from '../../shared/components/Icon';
import { t } from '../translations';
import { formatMegabytes, type DeckImport } from './useDeckImport';
import { useFilePicker } from './useFilePicker';

/** Accepts files anywhere in the window, where the browser would otherwise open them. */
function useFileDrop(onDrop: (files: File[]) => void): boolean {
  const [isDragging, setIsDragging] = useState(false);
  useLayoutEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    function handleDrag(event: DragEvent) {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(event.type === 'dragover');
      if (event.type === 'drop') onDrop([...event.dataTransfer.files]);
    }
    addEventListener('dragover', handleDrag, options);
    addEventListener('dragleave', handleDrag, options);
    addEventListener('drop', handleDrag, options);
    return () => controller.abort();
  }, [onDrop]);
  return isDragging;
}

export function DropZone({ deckImport }: { deckImport: DeckImport }) {
  const importFiles = (files: File[]) => void deckImport.importFiles(files);
  const isDragging = useFileDrop(importFiles);
  const { fileInput, openPicker } = useFilePicker(importFiles, { allowsMultiple: true });
  const maxSize = formatMegabytes(deckImport.limits.maxUploadBytes);

  return (
    <>
      <div class="drop-zone" data-dragging={isDragging}>
        <span class="drop-zone__icon tone-accent">
          <Icon path={mdiTrayArrowUp} size={26} />
        </span>
        <div class="list-row__text">
          <h2 class="list-row__title">{t(isDragging ? 'upload.release' : 'upload.title')}</h2>
          <p class="caption">{t('upload.formats', { maxSize })}</p>
        </div>
        <Button isBusy={deckImport.isStarting} onClick={openPicker}>
          {t('upload.button')}
        </Button>
        {fileInput}
      </div>
      {deckImport.refusals.map(({ fileName, reason }, index) => (
        <Banner key={index} tone="danger" iconPath={mdiAlertCircleOutline}>
          <bdi>{fileName}</bdi>: {reason}
        </Banner>
      ))}
    </>
  );
}
