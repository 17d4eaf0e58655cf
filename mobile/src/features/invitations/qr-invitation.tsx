import { useMutation } from '@tanstack/react-query';
import type { Invitation } from '@waypact/core';
import { type ComponentType, lazy, type ReactNode, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QRCodeProps } from 'react-native-qrcode-svg';

import { revokeInvitation } from '@/api/invitations';
import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { type ButtonProps, ButtonRow } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmDialog, Dialog } from '@/components/dialog';
import { ROLE_LABELS, RolePill } from '@/components/role-pill';
import { Column, Row } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { TouchTarget } from '@/components/touch-target';
import { useServices } from '@/platform/services';
import { RADIUS } from '@/theme/tokens';

import { useExpiryLabel } from './invitation-expiry';
import { createInviteLink } from './invite-links';

function QrCodeLoadFailure(): ReactNode {
  return <AppText variant="caption">Reload the page when you are online to see the code.</AppText>;
}

// On web the chunk can fail to load, which must not take down the People section.
const QrCodeSvg = lazy<ComponentType<QRCodeProps>>(() =>
  import('react-native-qrcode-svg').catch(() => ({ default: QrCodeLoadFailure })),
);

const THUMBNAIL_SIZE = 88;
const FULL_SIZE = 272;
/** The QR standard requires a margin of 4 modules, and a token's code is 29 modules wide. */
const QUIET_ZONE_FRACTION = 4 / 29;

/** Black on white in both colour schemes: not every scanner reads an inverted code. */
function QrCode({ invitation, size }: { invitation: Invitation; size: number }): ReactNode {
  return (
    <View role="img" aria-label="Invitation QR code" style={[styles.code, { width: size, height: size }]}>
      <Suspense>
        <QrCodeSvg value={invitation.token} size={size} quietZone={size * QUIET_ZONE_FRACTION} />
      </Suspense>
    </View>
  );
}

function useLinkSharing({ token }: Invitation): { buttonProps: ButtonProps; error: unknown } {
  const { linkSharing, serverOrigin } = useServices();
  const { data, error, mutate } = useMutation({
    mutationFn: () => linkSharing.shareLink(createInviteLink(serverOrigin, token!)),
  });
  const isCopied = data === 'clipboard';
  return {
    buttonProps: {
      label: isCopied ? 'Link copied' : 'Share link',
      icon: isCopied ? 'check' : 'share',
      onPress: () => mutate(),
    },
    error,
  };
}

export function QrDialog({ invitation, onClose }: { invitation: Invitation; onClose(): void }): ReactNode {
  const expiryLabel = useExpiryLabel(invitation);
  const sharing = useLinkSharing(invitation);
  return (
    <Dialog title="Scan to join" onClose={onClose} actions={[sharing.buttonProps]}>
      <Column gap={12} style={styles.centered}>
        <QrCode invitation={invitation} size={FULL_SIZE} />
        <Row gap={8} canWrap style={styles.centered}>
          <RolePill role={invitation.role} />
          <AppText variant="secondary">{expiryLabel}</AppText>
        </Row>
        <AppText variant="secondary" isCentered>
          Friends open Invites in Waypact and choose Scan QR. One code serves the whole group.
        </AppText>
      </Column>
      <ErrorNotice error={sharing.error} />
    </Dialog>
  );
}

export function QrCard({ invitation, onEnlarge }: { invitation: Invitation; onEnlarge(): void }): ReactNode {
  const account = useAccount();
  const expiryLabel = useExpiryLabel(invitation);
  const sharing = useLinkSharing(invitation);
  const [isRevoking, setIsRevoking] = useState(false);
  return (
    <Card role="group" aria-label={`QR code, ${ROLE_LABELS[invitation.role]}`}>
      <TouchTarget onPress={onEnlarge}>
        <Row gap={12}>
          <QrCode invitation={invitation} size={THUMBNAIL_SIZE} />
          <Column gap={4} isFlexible>
            <AppText variant="label">Anyone with this code or its link can join</AppText>
            <Row gap={8} canWrap>
              <RolePill role={invitation.role} />
              <AppText variant="caption">{expiryLabel}</AppText>
            </Row>
          </Column>
        </Row>
      </TouchTarget>
      <ErrorNotice error={sharing.error} />
      <ButtonRow
        size="compact"
        actions={[
          { label: 'Revoke', variant: 'text', onPress: () => setIsRevoking(true) },
          { ...sharing.buttonProps, variant: 'outlined' },
        ]}
      />
      {isRevoking && (
        <ConfirmDialog
          title="Revoke this QR code?"
          message="The code and its link stop working at once. People who have already joined stay in the plan."
          confirmLabel="Revoke"
          isDestructive
          onConfirm={() => revokeInvitation(account, invitation.id)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { overflow: 'hidden', borderRadius: RADIUS.control },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
