import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { WriteFailure } from "../../store/capture/writeFailure";
import { spacing, useWindowLayout } from "../../theme";
import { Banner } from "../ui";

interface WriteFailureBannerProps {
  failure: WriteFailure;
  /** Replaces the general advice. */
  message?: string;
  action?: ReactNode;
  /** Adds the margins for a position between a screen's header and its content. */
  isAboveContent?: boolean;
}

export function WriteFailureBanner({
  failure,
  message,
  action,
  isAboveContent = false,
}: WriteFailureBannerProps) {
  const { t } = useTranslation();
  const { isShort, gutter } = useWindowLayout();

  return (
    <Banner
      title={t(`capture.writeFailures.${failure}.title`)}
      message={message ?? t(`capture.writeFailures.${failure}.message`)}
      action={action}
      style={
        isAboveContent && { marginTop: isShort ? spacing.sm : gutter, marginHorizontal: gutter }
      }
    />
  );
}
