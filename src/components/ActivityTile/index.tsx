import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';

import type { ActivityType } from '../../services/api/schema';
import type { Tone } from '../../theme';
import { Tile } from '../Tile';

const APPEARANCE_BY_TYPE: Record<
  ActivityType,
  { icon: LucideIcon; tone: Tone }
> = {
  video: { icon: Play, tone: 'coral' },
  preread: { icon: FileText, tone: 'teal' },
  image: { icon: ImageIcon, tone: 'green' },
  link: { icon: Link, tone: 'neutral' },
  snapshot: { icon: Presentation, tone: 'amber' },
  assessment: { icon: ListChecks, tone: 'indigo' },
};

interface ActivityTileProps {
  type: ActivityType;
  /** A list that mixes subjects passes the subject's tone. */
  tone?: Tone;
}

export function ActivityTile({ type, tone }: ActivityTileProps): ReactElement {
  const appearance = APPEARANCE_BY_TYPE[type];
  return <Tile icon={appearance.icon} tone={tone ?? appearance.tone} />;
}
