import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type RouteParams = {
  History: undefined;
  Capture: undefined;
  /** `boardId` is set when the capture already has a board, whose editor is below in the stack. */
  Correction: { captureId: string; boardId?: string };
  Review: { captureId: string; boardId?: string };
  Board: { boardId: string };
  Settings: undefined;
  Privacy: undefined;
  Notices: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
