import type { ImportOptions, ImportPreview } from '../../services/api/schema';

export interface PreviewProps {
  preview: ImportPreview;
  options: ImportOptions;
  /** Merges `changes` into `options`, which loads a new preview. */
  onChange: (changes: ImportOptions) => void;
}

export interface PreviewSheetProps extends PreviewProps {
  onClose: () => void;
}
