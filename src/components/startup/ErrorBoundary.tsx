import { Component, useEffect } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useStore";
import { flushSave } from "../../store/board";
import { FailureScreen } from "./FailureScreen";

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  // The store outlives the failed screen, so edits that await autosave can still be written.
  useEffect(() => {
    void dispatch(flushSave());
  }, [dispatch]);

  return (
    <FailureScreen
      icon="error-outline"
      title={t("startup.crash.title")}
      message={t("startup.crash.message")}
      actionLabel={t("startup.crash.action")}
      onAction={onRestart}
    />
  );
}

/** Replaces its children after a render error, and mounts them again on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
