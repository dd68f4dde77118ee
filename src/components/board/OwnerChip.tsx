import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../../hooks/useStore";
import { selectOwnerColor } from "../../store/board";
import { AVATAR_TEXT_COLOR, radii, spacing } from "../../theme";
import { Badge, Text } from "../ui";

const AVATAR_SIZE = 20;

export function OwnerChip({ owner }: { owner: string }) {
  const backgroundColor = useAppSelector((state) => selectOwnerColor(state, owner));
  const [initial = ""] = owner;
  const avatar = (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text variant="small" allowFontScaling={false} style={styles.initial}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
  return <Badge label={owner} leading={avatar} style={styles.chip} />;
}

const styles = StyleSheet.create({
  chip: { paddingLeft: spacing.xs, paddingRight: spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  initial: { color: AVATAR_TEXT_COLOR, fontSize: 12 },
});
