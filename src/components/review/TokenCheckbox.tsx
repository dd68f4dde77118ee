import { useTranslation } from "react-i18next";

import { getTokenText } from "../../board/tokenText";
import { useAppDispatch } from "../../hooks/useStore";
import { tokenInclusionChanged } from "../../store/capture/captureSlice";
import type { Token } from "../../types";
import { Checkbox } from "../ui";

export function TokenCheckbox({ token }: { token: Token }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Checkbox
      label={t("review.includeWord", { text: getTokenText(token) || token.text })}
      isChecked={token.included}
      onChange={(included) => dispatch(tokenInclusionChanged({ tokenIds: [token.id], included }))}
    />
  );
}
