import type { Token } from "../../types";
import { getIncludedTokens, groupTokensByLine, joinLines, joinTokens } from "../tokenText";

/** A token before and after the user's edits in Review. */
export interface TokenVersions {
  previous: Token;
  current: Token;
}

/** Returns every token of each line. A token missing from `previousTokens` counts as unchanged. */
export function pairLineTokens(previousTokens: Token[], currentTokens: Token[]): TokenVersions[][] {
  const previousTokensById = new Map(previousTokens.map((token) => [token.id, token]));
  return groupTokensByLine(currentTokens).map((lineTokens) =>
    lineTokens.map((current) => ({
      previous: previousTokensById.get(current.id) ?? current,
      current,
    })),
  );
}

export function isTokenChanged({ previous, current }: TokenVersions): boolean {
  return previous.editedText !== current.editedText || previous.included !== current.included;
}

/** Joins the included tokens of one version. */
export function readText(tokens: TokenVersions[], version: keyof TokenVersions): string {
  const includedTokens = getIncludedTokens(tokens.map((versions) => versions[version]));
  return joinLines(groupTokensByLine(includedTokens).map(joinTokens));
}

export function getIncludedTokenIds(tokens: TokenVersions[]): string[] {
  return getIncludedTokens(tokens.map(({ current }) => current)).map(({ id }) => id);
}
