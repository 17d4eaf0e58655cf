import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { playLightHaptic } from '@/platform/haptics';

import { extractInvitationToken } from './invite-links';
import { JoinDialog } from './join-dialog';
import { Viewfinder } from './viewfinder';

export function ScanScreen(): ReactNode {
  const isFocused = useIsFocused();
  const [token, setToken] = useState<string>();
  // Scanning stays paused after the dialog closes, or the code that is still in view would reopen it.
  const [isPaused, setIsPaused] = useState(false);
  const [invalidSource, setInvalidSource] = useState<'camera' | 'field'>();
  const [linkText, setLinkText] = useState('');

  function openInvitation(text: string, source: 'camera' | 'field'): void {
    const extractedToken = extractInvitationToken(text);
    setInvalidSource(extractedToken ? undefined : source);
    if (!extractedToken) return;
    playLightHaptic();
    setToken(extractedToken);
    setIsPaused(true);
  }

  return (
    <Page title="Scan QR" subtitle="Point the camera at the owner's code" backHref="/invites" width="form">
      <OfflineNotice message="You're offline. Joining a plan needs internet." />
      <Viewfinder
        isPaused={isPaused || !isFocused}
        onResume={() => setIsPaused(false)}
        onScanned={(text) => openInvitation(text, 'camera')}
      />
      {invalidSource === 'camera' && (
        <Notice
          tone="warning"
          message="That QR code isn't a Waypact invitation. The owner finds theirs under People."
        />
      )}
      <FormField
        label="Or paste an invitation link"
        value={linkText}
        onChangeText={(text) => {
          setLinkText(text);
          setInvalidSource(undefined);
        }}
        errorMessage={invalidSource === 'field' ? "That isn't a complete Waypact invitation link." : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => openInvitation(linkText, 'field')}
      />
      {linkText !== '' && (
        <Button label="Open link" variant="outlined" onPress={() => openInvitation(linkText, 'field')} />
      )}
      {token ? (
        <JoinDialog
          token={token}
          onClose={() => setToken(undefined)}
          onJoined={(planId) => {
            setToken(undefined);
            router.replace(`/plans/${planId}`);
          }}
        />
      ) : null}
    </Page>
  );
}
