import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { ErrorMessages } from '@/api/error-messages';
import { useBreakpoint } from '@/theme/breakpoints';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Button, type ButtonProps, IconButton } from './button';
import { Divider } from './divider';
import { Overlay } from './overlay';
import { Column, Row } from './stack';
import { ErrorNotice } from './states';
import { useAsyncAction } from './use-async-action';
import { useScrollOverflow } from './use-scroll-overflow';

export interface DialogProps {
  title: string;
  /** Called for Close, Escape, Android's back button and a press outside. */
  onClose(): void;
  /** Fixed below the content; the main action last. */
  actions?: ButtonProps[];
  children?: ReactNode;
}

/** A bottom sheet on phones and a centred dialog on wide screens, open while it is mounted. */
export function Dialog({ title, onClose, actions, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const isWide = useBreakpoint('tablet');
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <SafeAreaView edges={['top', 'left', 'right']} style={[styles.frame, isWide && styles.centeredFrame]}>
        <SafeAreaView edges={isWide ? [] : ['bottom']} style={[styles.panel, isWide ? styles.dialog : styles.sheet]}>
          <Row gap={8} style={styles.header}>
            <Column isFlexible style={styles.title}>
              <AppText role="heading" aria-level={2} variant="section">
                {title}
              </AppText>
            </Column>
            <IconButton icon="x" label="Close" color="textSecondary" onPress={onClose} />
          </Row>
          <Divider isVisible={isOverflowing} />
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollArea}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions && <Divider isVisible={isOverflowing} />}
          {actions && (
            <Row gap={12} canWrap style={styles.actions}>
              {actions.map((action) => (
                <Button
                  key={action.label}
                  size={isWide ? 'dialog' : 'regular'}
                  style={!isWide && styles.sheetAction}
                  {...action}
                />
              ))}
            </Row>
          )}
        </SafeAreaView>
      </SafeAreaView>
    </Overlay>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  errorMessages?: ErrorMessages;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  errorMessages,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[
        { label: cancelLabel, variant: 'outlined', onPress: onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'filled',
          isBusy: confirmation.isPending,
          onPress: confirmation.runAction,
        },
      ]}
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ErrorNotice error={confirmation.error} messages={errorMessages} />
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', paddingTop: SPACE[24], pointerEvents: 'box-none' },
  centeredFrame: { alignItems: 'center', justifyContent: 'center', paddingBottom: SPACE[24] },
  panel: { flexShrink: 1, width: '100%', backgroundColor: colors.surface, boxShadow: colors.floatingShadow },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dialog: { maxWidth: SIZE.formWidth, borderRadius: RADIUS.card },
  header: { paddingLeft: SPACE.gutter, paddingRight: SPACE[8], paddingTop: SPACE[12] },
  title: { paddingVertical: SPACE[8] },
  scrollArea: { flexGrow: 0 },
  content: { gap: SPACE[16], paddingHorizontal: SPACE.gutter, paddingTop: SPACE[8], paddingBottom: SPACE[12] },
  actions: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE[12],
    paddingBottom: SPACE[16],
  },
  sheetAction: { flexGrow: 1 },
}));
