//AUTO
const MAX_FILE_BYTES = 5 * MEGABYTE;

export function RosterImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { pickers } = usePlatform();
  const [file, setFile] = useState<LocalFile>();
  const picking = useMutation({
    mutationFn: () => pickers.pickDocument('csv'),
    onSuccess: result => {
      if (result.status !== 'picked') {
        return;
      }
      if (result.file.sizeBytes > MAX_FILE_BYTES) {
        showToast(t('rosterImport.errors.roster_too_large'), 'error');
      } else {
        setFile(result.file);
      }
    },
    onError: showErrorToast,
  });

  return file ? (
    <FileImport key={file.uri} file={file} onChooseFile={picking.mutate} />
  ) : (
    <ImportIntroduction onChooseFile={picking.mutate} />
  );
}
