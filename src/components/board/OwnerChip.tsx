import { StyleSheet, View } from "react-native";

import { AVATAR_COLORS, AVATAR_TEXT_COLOR, radii, spacing } from "../../theme";
import { Badge, Text } from "../ui";

const AVATAR_SIZE = 20;

/** Hashes the name, so that an owner has the same colour on every board. */
function getAvatarColor(owner: string): string {
  let hash = 0;
  for (let index = 0; index < owner.length; index++) {
    hash = (hash * 31 + owner.charCodeAt(index)) % 65521;
  }
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

export function OwnerChip({ owner }: { owner: string }) {
  const [initial = ""] = owner;
  const avatar = (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getAvatarColor(owner) }]}>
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
