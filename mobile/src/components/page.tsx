import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/theme/breakpoints';
import { useColors } from '@/theme/styles';
import { SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { IconButton } from './button';
import { Divider } from './divider';
import { Column, Row } from './stack';
import { Spinner } from './states';

/** Goes back, or to `fallbackHref` on a screen that was opened by its address. */
export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a Back button with this fallback. Tabs have none, and get the large title. */
  backHref?: Href;
  /** On phones, at most one action and a menu. */
  actions?: ReactNode;
  /** Shows a spinner while cached content is being refreshed. */
  isRefreshing?: boolean;
}

function PageHeader({ title, subtitle, backHref, actions, isRefreshing }: PageHeaderProps): ReactNode {
  return (
    <Row gap={12} style={styles.header}>
      {backHref && (
        <IconButton icon="chevron-left" label="Back" variant="tonal" onPress={() => navigateBack(backHref)} />
      )}
      <Column isFlexible>
        <AppText role="heading" variant={backHref ? 'header' : 'title'} numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </Column>
      {isRefreshing && <Spinner label="Refreshing" />}
      {actions}
    </Row>
  );
}

interface PageProps extends Partial<PageHeaderProps> {
  width?: 'form' | 'list' | 'full';
  /** False where `children` scroll on their own, such as a FlashList. They then get no padding. */
  isScrollable?: boolean;
  /** On phones, stays visible above the keyboard. On wide screens, follows scrollable content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen inside the safe area, with an optional header. */
export function Page({
  title,
  width = 'list',
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: PageProps): ReactNode {
  const colors = useColors();
  // Banners above the screen move it down in the window.
  const frame = useSafeAreaFrame();
  const isFooterInline = useBreakpoint('tablet') && isScrollable;
  const widthStyle = [styles.full, styles[width]];
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.fill}>
        {title !== undefined && (
          <Column style={widthStyle}>
            <PageHeader title={title} {...headerProps} />
          </Column>
        )}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[widthStyle, styles.content]}>
            {children}
            {isFooterInline && footer}
          </ScrollView>
        ) : (
          <Column isFlexible style={widthStyle}>
            {children}
          </Column>
        )}
        {footer && !isFooterInline && (
          <>
            <Divider />
            <Column gap={12} style={[widthStyle, styles.footer]}>
              {footer}
            </Column>
          </>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  full: { width: '100%', alignSelf: 'center' },
  form: { maxWidth: SIZE.formWidth },
  list: { maxWidth: SIZE.listWidth },
  header: {
    minHeight: SIZE.touchTarget + SPACE[16] + SPACE[12],
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE[16],
    paddingBottom: SPACE[12],
  },
  content: {
    flexGrow: 1,
    gap: SPACE[16],
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE[4],
    paddingBottom: SPACE[32],
  },
  footer: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE[12] },
});
