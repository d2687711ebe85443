import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { SheetHost } from '../components/SheetHost';
import { ToastHost } from '../components/Toast';
import type { Routes } from '../screens/routes';
import { useTheme } from '../theme/Theme';

export const Stack = createNativeStackNavigator<Routes>();

/** From iOS 26 a swipe anywhere goes back, which would fight the pad, the slider and the charts. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export interface FlowProps {
  ref?: Ref<NavigationContainerRef<Routes>>;
  initialState?: InitialState;
  /** Floats above every screen of the flow. */
  toast?: ReactElement;
  children: ReactNode;
}

/** A stack of screens, with sheets and toasts above it. */
export function Flow({ toast, children, ...container }: FlowProps): ReactElement {
  const { background } = useTheme().colours;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer {...container} theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>{children}</Stack.Navigator>
      </SheetHost>
      <ToastHost>{toast}</ToastHost>
    </NavigationContainer>
  );
}
