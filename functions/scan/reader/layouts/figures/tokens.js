// A token is { kind, text, confidence } with its bounds. `kind` is "date", "time", "number" or "word".
// Times and numbers are figures.
import { joinText } from '../../text/decodeGreedy.js';
import { getHeight, groupItems } from './bounds.js';

const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
const YEAR = String.raw`20\d\d`;

// The first pattern that matches at a position wins.
const TOKEN_PATTERNS = {
  date: [
    new RegExp(`(?:${MONTH} ?${DAY}|${DAY} ?${MONTH})[,.]? ?${YEAR}`),
    /20\d\d[-/]\d\d[-/]\d\d/,
    /\d\d?[/.-]\d\d?[/.-]20\d\d|\d\d?\/\d\d?\/\d\d/,
  ],
  word: [
    // The distance in the unit of a pace: "/500m", "Pace (500m)", "500m split".
    /(?:[a-z]* ?\/ ?|per ?|\(\/?|av[eg]\.? ?1?)(?:500|1000?) ?m?(?![\d:])\)?/,
    /500 ?m? ?(?:split|pace)/,
    /\/?[a-z]+(?:\/[a-z]+)*/,
  ],
  time: [
    /\d+ ?h ?\d+ ?m(?:in)?(?: ?\d+ ?s)?|\d+ ?m(?:in)? ?\d\d? ?s\b|\d+' ?\d\d(?:"|'')/,
    // A monitor prints no zero before the colon, but the colon in "Rate:30" belongs to the label.
    /(?:\d+|(?<![a-z]{2}))(?::\d\d){1,2}(?:[.,]\d\d?|:?\d(?!\d))?/,
    /\d+\.\d\d\.\d/,
  ],
  number: [/^\d\d? \d{3}(?= ?m?$)/, /\d+(?:[.,']\d+|, \d{3})*/],
};

const TOKEN_PATTERN = new RegExp(
  Object.entries(TOKEN_PATTERNS)
    .map(([kind, patterns]) => `(?<${kind}>${patterns.map(({ source }) => source).join('|')})`)
    .join('|'),
  'gi',
);

const MIN_LEADING_ONE_CONFIDENCE = 0.9;
// In text heights.
const MAX_CHARACTER_PITCH = 1.05;
const HALF_CHARACTER_WIDTH = 0.27;

/** Cuts a text box into runs of characters where the detector has joined separate cells. */
function splitAtGaps(box) {
  const maxPitch = MAX_CHARACTER_PITCH * getHeight(box);
  return groupItems(box.characters, (run, { x }) => x - run.at(-1).x <= maxPitch);
}

/** Corrects the recogniser's confusion of the letter O and zero. The length of `text` does not change. */
function correctZeros(text) {
  return text
    .replace(/(?<=\d[:.,]?)o+(?![a-ln-z])|^o(?=$|m$|:)/gi, (letters) => '0'.repeat(letters.length))
    .replace(/0(?=ct)/gi, 'o');
}

/** The recogniser often reads "/500m" as "1500m", but with less confidence than it has in a real 1. */
function correctSlashes(text, characters) {
  return text.replace(/[1ijl](?=500 ?m)/gi, (match, index) =>
    characters[index].confidence < MIN_LEADING_ONE_CONFIDENCE ? '/' : match,
  );
}

function createToken(match, run, box) {
  const characters = run.slice(match.index, match.index + match[0].length);
  const margin = HALF_CHARACTER_WIDTH * getHeight(box);
  const alphanumerics = characters.filter(({ text }) => /\w/.test(text));
  return {
    kind: Object.keys(TOKEN_PATTERNS).find((kind) => match.groups[kind]),
    text: match[0].toLowerCase(),
    confidence: Math.min(...alphanumerics.map(({ confidence }) => confidence)),
    left: characters[0].x - margin,
    top: box.top,
    right: characters.at(-1).x + margin,
    bottom: box.bottom,
  };
}

export function listTokens(textBoxes) {
  return textBoxes.flatMap((box) =>
    splitAtGaps(box).flatMap((run) => {
      const text = correctSlashes(correctZeros(joinText(run)), run);
      return [...text.matchAll(TOKEN_PATTERN)].map((match) => createToken(match, run, box));
    }),
  );
}

export const isFigure = ({ kind }) => kind === 'time' || kind === 'number';

export const isWord = ({ kind }) => kind === 'word';
