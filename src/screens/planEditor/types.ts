import type { MediaFieldProps } from '../../components/MediaField';
import type { ActivityDraft } from './planDraft';

export interface ActivityFieldProps {
  activity: ActivityDraft;
  onChange: (changes: Partial<ActivityDraft>) => void;
  mediaProps: Pick<
    MediaFieldProps,
    'media' | 'upload' | 'onUpload' | 'onCancelUpload'
  >;
}
