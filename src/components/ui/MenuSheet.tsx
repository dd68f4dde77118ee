import { View } from "react-native";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface MenuSheetProps {
  title: string;
  actions: MenuAction[];
  /** Called before the chosen action, which may therefore open another sheet. */
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} maxWidth={400}>
      <View>
        {actions.map(({ onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
