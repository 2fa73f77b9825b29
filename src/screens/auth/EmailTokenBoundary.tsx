import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from '../../components/AuthLayout';
import {
  AuthHeading,
  ILLUSTRATION_HEIGHT,
} from '../../components/AuthLayout/AuthHeading';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useEmailToken } from '../../hooks/queries/useSignIn';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../services/api/ApiError';
import type { EmailTokenDetail } from '../../services/api/schema';
import { sizes, spacing } from '../../theme';

interface EmailTokenBoundaryProps {
  token: string;
  /** What to offer when the token is used or expired. */
  invalidTokenActions: ReactNode;
  children: (detail: EmailTokenDetail) => ReactNode;
}

function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.heading}>
        <SkeletonBlock
          width={ILLUSTRATION_HEIGHT}
          height={ILLUSTRATION_HEIGHT}
        />
        <SkeletonBlock width="70%" height={spacing.xl} />
        <SkeletonBlock width="90%" />
      </View>
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={sizes.field} />
      <SkeletonBlock height={sizes.button} />
    </Skeleton>
  );
}

/** The screen of a mailed link, which renders `children` once `token` is known to be valid. */
export function EmailTokenBoundary({
  token,
  invalidTokenActions,
  children,
}: EmailTokenBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const query = useEmailToken(token);
  return (
    <AuthLayout hasBackButton>
      {hasErrorCode(query.error, 'invalid_email_token') ? (
        <>
          <AuthHeading
            icon={Unlink}
            title={t('auth.invalidLink')}
            message={getErrorMessage(query.error)}
          />
          {invalidTokenActions}
        </>
      ) : (
        <QueryBoundary query={query} skeleton={<FormSkeleton />}>
          {children}
        </QueryBoundary>
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.lg, marginBottom: spacing.lg },
});
