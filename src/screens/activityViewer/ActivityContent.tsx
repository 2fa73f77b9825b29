import type { ComponentType, ReactElement } from 'react';

import type { ActivityType } from '../../services/api/schema';
import { AssessmentPreview } from '../assessmentBuilder/AssessmentPreview';
import { ImageContent } from './ImageContent';
import { LinkContent } from './LinkContent';
import { PrereadContent } from './PrereadContent';
import { SnapshotContent } from './SnapshotContent';
import type { ActivityContentProps } from './types';
import { VideoContent } from './VideoContent';

const CONTENT_BY_TYPE: Record<
  ActivityType,
  ComponentType<ActivityContentProps>
> = {
  video: VideoContent,
  preread: PrereadContent,
  image: ImageContent,
  link: LinkContent,
  snapshot: SnapshotContent,
  assessment: AssessmentPreview,
};

/** Fills the body of a screen with `activity`, and scrolls by itself. */
export function ActivityContent(props: ActivityContentProps): ReactElement {
  const Content = CONTENT_BY_TYPE[props.activity.type];
  return <Content key={props.activity.id} {...props} />;
}
