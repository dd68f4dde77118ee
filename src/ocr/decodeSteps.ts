/** Greedy CTC decoding that keeps each character's position and the evidence of a space. */
import type { CtcSteps } from "./inferenceModels";
import { getMean } from "./statistics";

const BLANK = 0;
const SPACES = [0x20, 0x3000];

/** Sharp print is read with a higher mean probability than this. */
export const MIN_CONFIDENT_PROBABILITY = 0.95;

export interface DecodedCharacter {
  text: string;
  probability: number;
  /** The horizontal center, in the unit of `decodeSteps`' `left` and `right`. */
  x: number;
  /** The highest probability of a space between the previous character and this one. */
  spaceProbability: number;
}

/** Decodes the steps of an input that spans `left` to `right`. Spaces are not returned. */
export function decodeSteps(steps: CtcSteps, left: number, right: number): DecodedCharacter[] {
  const { codePoints, probabilities, spaceProbabilities } = steps;
  const stepWidth = (right - left) / codePoints.length;
  const characters: DecodedCharacter[] = [];
  let spaceProbability = 0;
  for (let step = 0; step < codePoints.length; step++) {
    const codePoint = codePoints[step];
    if (codePoint === BLANK || SPACES.includes(codePoint)) {
      spaceProbability = Math.max(spaceProbability, spaceProbabilities[step]);
      continue;
    }
    if (codePoint === codePoints[step - 1]) {
      const character = characters[characters.length - 1];
      character.probability = Math.max(character.probability, probabilities[step]);
      character.x += stepWidth / 2;
    } else {
      const text = String.fromCodePoint(codePoint);
      const x = left + (step + 0.5) * stepWidth;
      characters.push({ text, probability: probabilities[step], x, spaceProbability });
    }
    spaceProbability = spaceProbabilities[step];
  }
  return characters;
}

export function getMeanProbability(characters: DecodedCharacter[]): number {
  return getMean(characters.map(({ probability }) => probability));
}

export function isDoubtfulReading(characters: DecodedCharacter[]): boolean {
  return getMeanProbability(characters) < MIN_CONFIDENT_PROBABILITY;
}
