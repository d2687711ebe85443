import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';
import { Column } from './Stack';

const useOpenSheets = create(() => 0);

export function useCoverScreens(isCovering: boolean): void {
  useEffect(() => {
    if (!isCovering) return;
    useOpenSheets.setState((open) => open + 1);
    return () => useOpenSheets.setState((open) => open - 1);
  }, [isCovering]);
}

/** Draws sheets over its children, and keeps screen readers out of what a sheet covers. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheets() > 0;
  return (
    <BottomSheetModalProvider>
      <Column grow collapsable={false} aria-hidden={isCovered}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
