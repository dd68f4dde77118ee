import { useTranslation } from "react-i18next";

import { formatConfidence, getConfidenceLevel } from "../../board/confidence";
import type { ConfidenceLevel } from "../../board/confidence";
import { Badge } from "../ui";
import type { IconName, Tone } from "../ui";

/** Each level has its own icon, so that colour is not the only signal. */
const APPEARANCES: Record<ConfidenceLevel, { tone: Tone; icon: IconName }> = {
  high: { tone: "success", icon: "check" },
  medium: { tone: "warning", icon: "help-outline" },
  low: { tone: "danger", icon: "priority-high" },
};

interface ConfidenceBadgeProps {
  confidence: number | null;
  /** The token's text, shown before the value. */
  text?: string;
}

export function ConfidenceBadge({ confidence, text }: ConfidenceBadgeProps) {
  const { t } = useTranslation();
  const level = getConfidenceLevel(confidence);
  const value = formatConfidence(confidence);
  const description =
    confidence === null
      ? t("review.confidence.unknown")
      : t(`review.confidence.${level}`, { value });

  return (
    <Badge
      accessible
      role="img"
      aria-label={text === undefined ? description : `${text}, ${description}`}
      label={text === undefined ? value : `${text} · ${value}`}
      isMultiline={text !== undefined}
      {...APPEARANCES[level]}
    />
  );
}
