/**
 * All sheets share one native modal. iOS cannot present a modal while another one is being
 * dismissed, and a modal is a separate window that needs its own gesture root and toast viewport.
 */
import { createContext, useCallback, useContext, useId, useLayoutEffect, useState } from "react";
import type { ReactNode } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastViewport } from "./Toast";

interface SheetEntry {
  title: string;
  content: ReactNode;
  onRequestClose: () => void;
}

type SetSheet = (id: string, entry: SheetEntry | null) => void;

const SetSheetContext = createContext<SetSheet>(() => undefined);

/** False until the native modal has been presented. */
export const IsModalShownContext = createContext(false);

/** Renders `entry` in the shared modal for as long as the calling component is mounted. */
export function useSheetEntry(entry: SheetEntry): void {
  const id = useId();
  const setSheet = useContext(SetSheetContext);

  useLayoutEffect(() => setSheet(id, entry), [setSheet, id, entry]);
  useLayoutEffect(() => {
    // The keyboard belongs to a field under the sheet, and would cover the sheet's buttons.
    Keyboard.dismiss();
    return () => setSheet(id, null);
  }, [setSheet, id]);
}

export function SheetHost({ children }: { children: ReactNode }) {
  const [entriesById, setEntriesById] = useState(new Map<string, SheetEntry>());
  const setSheet = useCallback<SetSheet>((id, entry) => {
    setEntriesById((currentEntries) => {
      const nextEntries = new Map(currentEntries);
      if (entry === null) {
        nextEntries.delete(id);
      } else {
        nextEntries.set(id, entry);
      }
      return nextEntries;
    });
  }, []);
  const topEntry = [...entriesById.values()].at(-1);

  return (
    <SetSheetContext value={setSheet}>
      {children}
      {topEntry ? <SheetModal entriesById={entriesById} topEntry={topEntry} /> : <ToastViewport />}
    </SetSheetContext>
  );
}

interface SheetModalProps {
  entriesById: Map<string, SheetEntry>;
  topEntry: SheetEntry;
}

function SheetModal({ entriesById, topEntry }: SheetModalProps) {
  const [isShown, setIsShown] = useState(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={topEntry.title}
      onShow={() => setIsShown(true)}
      onRequestClose={topEntry.onRequestClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <IsModalShownContext value={isShown}>
          {[...entriesById].map(([id, entry]) => (
            <View key={id} style={entry === topEntry ? styles.fill : styles.hidden}>
              {entry.content}
            </View>
          ))}
        </IsModalShownContext>
        <ToastViewport isOverSheet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: "none" },
});
