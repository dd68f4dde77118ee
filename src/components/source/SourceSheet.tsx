import { useTranslation } from "react-i18next";

import { useWindowLayout } from "../../theme";
import { Sheet } from "../ui";
import { SourceContent } from "./SourceContent";
import type { SourceProps } from "./SourcePanel";

export function SourceSheet({ itemId, onClose }: SourceProps) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();

  // The image's height follows the sheet's width, and must fit a phone in landscape.
  return (
    <Sheet title={t("source.title")} maxWidth={isShort ? 380 : 620} onClose={onClose}>
      <SourceContent itemId={itemId} />
    </Sheet>
  );
}
