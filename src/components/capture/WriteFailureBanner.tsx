import { useTranslation } from "react-i18next";

import type { WriteFailure } from "../../store/capture/writeFailure";
import { Banner } from "../ui";

export function WriteFailureBanner({ failure }: { failure: WriteFailure }) {
  const { t } = useTranslation();
  return (
    <Banner
      title={t(`capture.writeFailures.${failure}.title`)}
      message={t(`capture.writeFailures.${failure}.message`)}
    />
  );
}
