import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { sizes, spacing, useWindowLayout } from "../../theme";
import { Header, Screen } from "../ui";
import { useContentPadding } from "../useContentPadding";

interface SettingsPageProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** A scrolling column of reading width, for Settings and the pages that it opens. */
export function SettingsPage({ title, onBack, children }: SettingsPageProps) {
  const padding = useContentPadding(sizes.readingMaxWidth);
  const { gutter } = useWindowLayout();

  return (
    <Screen header={<Header title={title} onBack={onBack} />} avoidsKeyboard={false}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[padding, { paddingTop: gutter, gap: spacing.xl }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
