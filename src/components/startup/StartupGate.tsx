import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useStore";
import { startApp } from "../../store/startup/startApp";
import { NewerDatabaseError, StorageFullError } from "../../types";
import { FailureScreen } from "./FailureScreen";

const FAILURE_ICONS = {
  newerDatabase: "system-update",
  storageFull: "sd-card-alert",
  unreadable: "error-outline",
} as const;

type StartupFailure = keyof typeof FAILURE_ICONS;

function getStartupFailure(error: unknown): StartupFailure {
  if (error instanceof NewerDatabaseError) {
    return "newerDatabase";
  }
  return error instanceof StorageFullError ? "storageFull" : "unreadable";
}

/** Renders its children once the database is open and recovery has finished. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ attempt: number; failure?: StartupFailure } | null>(null);

  useEffect(() => {
    dispatch(startApp()).then(
      () => setResult({ attempt }),
      (error: unknown) => setResult({ attempt, failure: getStartupFailure(error) }),
    );
  }, [dispatch, attempt]);

  useEffect(() => {
    if (result !== null) {
      hideSplashScreen();
    }
  }, [result]);

  if (result === null) {
    return null;
  }
  if (result.failure === undefined) {
    return children;
  }
  return (
    <FailureScreen
      icon={FAILURE_ICONS[result.failure]}
      title={t(`startup.${result.failure}.title`)}
      message={t(`startup.${result.failure}.message`)}
      actionLabel={t("common.retry")}
      isBusy={result.attempt !== attempt}
      onAction={() => setAttempt(result.attempt + 1)}
    />
  );
}
