import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaField } from '../../components/MediaField';
import { LinkField } from './LinkField';
import { PrereadField } from './PrereadField';
import { SnapshotField } from './SnapshotField';
import type { ActivityFieldProps } from './types';

export function ActivityContentField(
  props: ActivityFieldProps,
): ReactElement | null {
  const { t } = useTranslation();
  const { type } = props.activity;
  switch (type) {
    case 'video':
    case 'image':
      return (
        <MediaField
          kind={type}
          label={t(`common.activityTypes.${type}`)}
          {...props.mediaProps}
        />
      );
    case 'snapshot':
      return <SnapshotField {...props} />;
    case 'link':
      return <LinkField {...props} />;
    // Its content has a screen of its own.
    case 'assessment':
      return null;
    case 'preread':
      return <PrereadField {...props} />;
  }
}
