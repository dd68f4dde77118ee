/** The ways out of Review, which its screen implements with the navigator. */
export interface ReviewNavigation {
  openCorrection: () => void;
  openNewBoard: (boardId: string) => void;
  /** Null unless Review was opened from a board's editor. */
  returnToBoard: (() => void) | null;
}
