import type licenseParagraphs from "./licenseParagraphs.json";

/** An SPDX identifier. */
export type LicenseId = keyof typeof licenseParagraphs;

export interface Attribution {
  name: string;
  license: LicenseId;
  copyright: string;
  /** The npm packages that this entry covers. Empty for a library that only a native build links. */
  packages: string[];
}

export interface Notice extends Attribution {
  /** The copyright line, followed by the full licence. */
  text: string;
}
