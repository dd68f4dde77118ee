import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { isBelowHighConfidence } from "../../board/confidence";
import { useAppStore } from "../../hooks/useStore";
import { selectTokens } from "../../store/capture/captureSlice";
import { useToast } from "../ui";
import { findNextTokenToCheck } from "./reviewRows";
import type { TokenOutline } from "./reviewRows";

export interface TokenSelection {
  selectedId: string | null;
  /** The selected token's field takes the focus when it mounts. */
  isFocusRequested: boolean;
  isFiltered: boolean;
  setIsFiltered: (isFiltered: boolean) => void;
  /** Selects a token from its row, for typing. */
  editToken: (tokenId: string) => void;
  /** Selects a token from its box. Null clears the selection. */
  selectToken: (token: TokenOutline | null) => void;
  selectNextToCheck: () => void;
  /** A row that scrolls out of the list and back must not raise the keyboard again. */
  clearFocusRequest: () => void;
}

export function useTokenSelection(): TokenSelection {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isFocusRequested, setIsFocusRequested] = useState(false);
  const [isFiltered, setIsFiltered] = useState(false);
  /** A doubtful word that was read correctly needs no edit, so moving on from it counts as a check. */
  const visitedIdsRef = useRef(new Set<string>());

  const editToken = useCallback((tokenId: string) => {
    setSelectedId(tokenId);
    setIsFocusRequested(true);
  }, []);

  const selectToken = useCallback((token: TokenOutline | null) => {
    setSelectedId(token?.id ?? null);
    // The keyboard would cover the image, so it follows the selection only when it is already up.
    setIsFocusRequested(Keyboard.isVisible());
    if (token !== null && !isBelowHighConfidence(token.confidence)) {
      setIsFiltered(false);
    }
  }, []);

  function selectNextToCheck() {
    const visitedIds = visitedIdsRef.current;
    if (selectedId !== null) {
      visitedIds.add(selectedId);
    }
    const nextToken = findNextTokenToCheck(selectTokens(store.getState()), selectedId, visitedIds);
    if (nextToken === null) {
      // A further tap starts another pass.
      visitedIds.clear();
      setSelectedId(null);
      Keyboard.dismiss();
      showToast({ message: t("review.nothingToCheck"), tone: "success" });
    } else {
      selectToken(nextToken);
    }
  }

  return {
    selectedId,
    isFocusRequested,
    isFiltered,
    setIsFiltered,
    editToken,
    selectToken,
    selectNextToCheck,
    clearFocusRequest: () => setIsFocusRequested(false),
  };
}
