import { useAppSelector } from "../../hooks/useStore";
import { selectTokenById } from "../../store/capture/captureSlice";
import type { Token } from "../../types";

/** Undefined for the moment between the removal of the tokens and that of their rows. */
export function useToken(tokenId: string): Token | undefined {
  return useAppSelector((state) => selectTokenById(state, tokenId));
}
