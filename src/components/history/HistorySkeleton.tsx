import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Card, Skeleton } from "../ui";
import { rowStyles } from "./rowStyles";
import { useThumbnailSize } from "./Thumbnail";

const TITLE_WIDTHS = ["55%", "40%", "65%", "45%"] as const;

export function HistorySkeleton() {
  const { t } = useTranslation();
  const thumbnailSize = useThumbnailSize();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={rowStyles.row}>
          <Skeleton style={thumbnailSize} />
          <View style={rowStyles.texts}>
            <Skeleton style={[styles.title, { width }]} />
            <Skeleton style={styles.details} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  title: { height: 22 },
  details: { width: "30%", height: 18 },
});
