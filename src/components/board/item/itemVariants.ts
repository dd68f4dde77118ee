/** A checklist uses `tableRow` where owners and dates fit beside the text, else `stackedRow`. */
export type ItemVariant = "tableRow" | "stackedRow" | "paragraph" | "card";
