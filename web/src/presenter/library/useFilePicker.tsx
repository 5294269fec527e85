import { useRef } from 'preact/hooks';

/** A hidden file input to render, and the function that opens its picker. */
export function useFilePicker(onPick: (files: File[]) => void, { allowsMultiple = false } = {}) {
  const inputRef = useRef<HTMLInputElement>(null);
  const fileInput = (
    <input
      ref={inputRef}
      type="file"
      accept=".pdf,.pptx,.key"
      multiple={allowsMultiple}
      hidden
      onChange={({ currentTarget }) => {
        onPick([...(currentTarget.files ?? [])]);
        // Otherwise picking the same file again raises no event.
        currentTarget.value = '';
      }}
    />
  );
  return { fileInput, openPicker: () => inputRef.current?.click() };
}
