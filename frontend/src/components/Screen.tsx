import type { ComponentPropsWithRef, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { ScrollEdge } from './ScrollEdge';
import { useScrollEdges } from './useScrollEdges';

interface ScreenProps {
  /** Stays put above the content. */
  header?: ReactNode;
  /** Stays put below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Stays put at the very bottom, from edge to edge. */
  banner?: ReactNode;
  /** The tab bar below it already keeps clear of the home bar. */
  isTab?: boolean;
  /** The content scrolls by itself and sets its own padding: a list or a map. */
  isFixed?: boolean;
  /** For a screen that follows or moves its own scrolling. */
  scroller?: ComponentPropsWithRef<typeof ScrollView>;
  children: ReactNode;
}

/** The ground of every screen: safe areas, gutters, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  banner,
  isTab,
  isFixed,
  scroller,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasMoreAbove, hasMoreBelow, watch } = useScrollEdges(scroller);
  const safeArea = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <View style={[styles.ground, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {isFixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <View style={styles.fill}>
            <ScrollView
              {...scroller}
              {...watch}
              // A keyboard must be able to scroll a page that has no control to move to.
              tabIndex={hasMoreAbove || hasMoreBelow ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                isTab && styles.aboveTabs,
                scroller?.contentContainerStyle,
              ]}
            >
              {children}
            </ScrollView>
            {hasMoreAbove && <ScrollEdge at="top" />}
            {hasMoreBelow && footer && <ScrollEdge at="bottom" />}
          </View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
        {banner}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  ground: { flex: 1, backgroundColor: colours.background },
  fill: { flex: 1 },
  header: { gap: space.md, paddingHorizontal: gutter, paddingVertical: space.xs },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: gutter, paddingVertical: space.sm },
  aboveTabs: { paddingBottom: space.section },
  footer: { gap: space.sm, paddingHorizontal: gutter, paddingVertical: space.sm },
}));
