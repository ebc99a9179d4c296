import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

interface Sheets {
  /** Shows `sheet`, which renders a `Sheet`, in place of the current one. */
  openSheet: (sheet: ReactElement) => void;
  closeSheet: () => void;
}

const SheetsContext = createContext<Sheets | null>(null);

interface SheetHostProps {
  onOpenChange: (isOpen: boolean) => void;
  children: ReactNode;
}

/**
 * Draws sheets over its children. They are ordinary views, not native modals: iOS refuses to present
 * a form, picker or share sheet while a native modal is still closing, and choosing an option in a
 * sheet often presents one. Each modal screen therefore has its own host.
 */
export function SheetHost({ onOpenChange, children }: SheetHostProps): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const isOpen = sheet !== null;
  useEffect(() => onOpenChange(isOpen), [onOpenChange, isOpen]);

  const sheets = useMemo<Sheets>(
    () => ({
      openSheet(nextSheet) {
        Keyboard.dismiss();
        setSheet(nextSheet);
      },
      closeSheet: () => setSheet(null),
    }),
    [],
  );
  return (
    <SheetsContext value={sheets}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet}
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  const sheets = use(SheetsContext);
  if (!sheets) throw new Error('useSheets requires a SheetHost');
  return sheets;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
