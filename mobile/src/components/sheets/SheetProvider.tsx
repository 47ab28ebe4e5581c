import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../../context/requiredContext';
import { ConfirmationSheet } from './ConfirmationSheet';
import type { Confirmation } from './ConfirmationSheet';
import { MenuSheet } from './MenuSheet';
import type { Menu } from './MenuSheet';
import { OptionSheet } from './OptionSheet';
import type { OptionList } from './OptionSheet';

interface SheetControls {
  /** Resolves with whether the user confirmed. */
  askConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  showMenu: (menu: Menu) => void;
  showOptions: <Value>(optionList: OptionList<Value>) => void;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useSheets(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}

export function SheetProvider({ children }: PropsWithChildren) {
  const [sheet, setSheet] = useState<ReactElement | null>(null);

  const controls = useMemo<SheetControls>(() => {
    const closeSheet = () => setSheet(null);

    return {
      askConfirmation: confirmation =>
        new Promise(resolve => {
          function handleAnswer(isConfirmed: boolean) {
            closeSheet();
            resolve(isConfirmed);
          }
          setSheet(<ConfirmationSheet {...confirmation} onAnswer={handleAnswer} />);
        }),
      showMenu: menu => setSheet(<MenuSheet {...menu} onClose={closeSheet} />),
      showOptions: optionList => setSheet(<OptionSheet {...optionList} onClose={closeSheet} />),
    };
  }, []);

  return (
    <SheetContext value={controls}>
      <BottomSheetModalProvider>
        {/* Keeps a screen reader inside the open sheet. */}
        <View aria-hidden={sheet !== null} collapsable={false} style={styles.screens}>
          {children}
        </View>
        {sheet}
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
