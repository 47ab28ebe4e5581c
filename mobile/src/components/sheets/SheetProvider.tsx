import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, Fragment, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../../context/requiredContext';
import { useToast } from '../common/ToastProvider';
import { ConfirmationSheet } from './ConfirmationSheet';
import type { Confirmation } from './ConfirmationSheet';
import { MenuSheet } from './MenuSheet';
import type { Menu } from './MenuSheet';
import { OptionSheet } from './OptionSheet';
import type { OptionList } from './OptionSheet';

interface SheetControls {
  /** Resolves with whether the user confirmed, or with null when they dismissed the sheet. */
  askConfirmation: (confirmation: Confirmation) => Promise<boolean | null>;
  showMenu: (menu: Menu) => void;
  showOptions: <Value>(optionList: OptionList<Value>) => void;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useSheets(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}

export function SheetProvider({ children }: PropsWithChildren) {
  const { hideToast } = useToast();
  const [sheet, setSheet] = useState<ReactElement | null>(null);

  const controls = useMemo<SheetControls>(() => {
    const closeSheet = () => setSheet(null);
    let openedSheetCount = 0;

    function openSheet(content: ReactElement) {
      // A toast would cover the sheet's buttons.
      hideToast();

      // Without a new key, a sheet that directly follows a dismissed one reuses its closed view.
      openedSheetCount += 1;
      setSheet(<Fragment key={openedSheetCount}>{content}</Fragment>);
    }

    return {
      askConfirmation: confirmation =>
        new Promise(resolve => {
          function handleAnswer(isConfirmed: boolean | null) {
            closeSheet();
            resolve(isConfirmed);
          }
          openSheet(<ConfirmationSheet {...confirmation} onAnswer={handleAnswer} />);
        }),
      showMenu: menu => openSheet(<MenuSheet {...menu} onClose={closeSheet} />),
      showOptions: optionList => openSheet(<OptionSheet {...optionList} onClose={closeSheet} />),
    };
  }, [hideToast]);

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
