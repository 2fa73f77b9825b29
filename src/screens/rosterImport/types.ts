//AUTO
export interface PreviewProps {
  preview: ImportPreview;
  options: ImportOptions;
  /** Merges `changes` into `options`, which loads a new preview. */
  onChange: (changes: ImportOptions) => void;
}
