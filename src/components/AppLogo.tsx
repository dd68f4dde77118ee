import { Image, View } from "react-native";

import { createStylesHook, radii } from "../theme";

export function AppLogo() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.tile}>
      <Image source={require("../../assets/images/logo.png")} style={styles.mark} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { padding: 6, borderRadius: radii.md, backgroundColor: colors.onHeader },
  mark: { width: 28, height: 28 },
}));
