import { useTranslation } from "react-i18next";

import { Header, IconButton, StepIndicator } from "../ui";

const STEPS = ["capture", "correct", "review", "board"] as const;

interface FlowHeaderProps {
  step: (typeof STEPS)[number];
  /** Replaces the step indicator when the screen is opened from an existing board. */
  title?: string;
  onBack: () => void;
  onClose: () => void;
}

export function FlowHeader({ step, title, onBack, onClose }: FlowHeaderProps) {
  const { t } = useTranslation();

  if (title !== undefined) {
    return <Header title={title} onBack={onBack} />;
  }
  return (
    <Header
      onBack={onBack}
      actions={
        <IconButton
          icon="close"
          label={t("common.close")}
          variant="headerPlain"
          onPress={onClose}
        />
      }
    >
      <StepIndicator
        stepNames={STEPS.map((name) => t(`capture.steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
      />
    </Header>
  );
}
