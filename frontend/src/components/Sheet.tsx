import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../i18n/useT';
import { motion, radius, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { IconButton } from './IconButton';
import { moveFocusTo, useFocusReturn } from './screenReaderFocus';
import { useCoverScreens } from './SheetHost';
import { Row } from './Stack';
import { Heading } from './Text';
import { useHardwareBack } from './useHardwareBack';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

const TIMING = { duration: motion.calmMs };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} {...UNLABELLED} />
  );
}

/** The library's own labels are English, and would make the whole sheet one control. */
const UNLABELLED = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

/**
 * A bottom sheet, as tall as its content. It is drawn above the navigator, so its content gets
 * its screen's navigation through props. It steps aside while another screen is on top.
 */
export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactElement {
  const t = useT('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const heading = useRef<Text>(null);
  const isPresented = useRef(false);
  const isShown = useIsFocused() && isOpen;

  useHardwareBack(isShown ? onClose : null);
  useCoverScreens(isShown);
  useFocusReturn(isOpen);
  useEffect(() => {
    if (isShown) {
      // A sheet rises only for its own fields, so it would open behind the screen's keyboard.
      Keyboard.dismiss();
      modal.current?.present();
    } else if (isPresented.current) modal.current?.dismiss();
    isPresented.current = isShown;
  }, [isShown]);

  function noticeDismissal(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      {...UNLABELLED}
      onChange={(index) => index >= 0 && moveFocusTo(heading.current)}
      onDismiss={noticeDismissal}
      stackBehavior="push"
      topInset={insets.top + space.sm}
      animationConfigs={TIMING}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          <View style={styles.handle} />
          <Row spread>
            <Heading ref={heading} variant="heading">
              {title}
            </Heading>
            <IconButton bare atEnd icon={X} label={t('close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.background,
    boxShadow: `0 0 0 1px ${colours.hairline}`,
  },
  content: { gap: space.md, paddingTop: space.lg, paddingHorizontal: gutter },
  handle: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: space.hero,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colours.hairline,
  },
}));
