// The first match wins, so a machine precedes "erg", and "erg" precedes "gym" ("erg at the gym").
const ACTIVITY_PATTERNS = [
  [/\bbike ?erg/, { type: 'other', machine: 'bike' }],
  [/\bski ?erg/, { type: 'other', machine: 'ski' }],
  [/\b(?:multi ?erg|snow|roller ?ski)/, { type: 'other' }],
  [
    /\b(?:(?:row)?erg(?:o|ometer)?|indoor(?: row\w*|$)|(?:water ?)?rower|rowing machine|slides|rp3)\b/,
    { type: 'erg' },
  ],
  [/^(?:standard|dynamic|c2|concept ?2)\b/, { type: 'erg' }],
  [
    /\b(?:water|otw|boat|outing|outdoor row\w*|scull\w*|sweep|river|lake|coastal|regatta)\b/,
    { type: 'water' },
  ],
  [/^(?:l?[mw]?[1248](?:x[+-]?|[+-])|single|double|pair|quad|four|eight|outdoors?)$/, { type: 'water' }],
  [/\b(?:gym|weights?|strength|lift\w*|circuits?|core|s&c)\b/, { type: 'gym' }],
  [/^bike\b/, { type: 'other', machine: 'bike' }],
  [/^ski\b/, { type: 'other', machine: 'ski' }],
  [
    /\b(?:other|(?:watt)?bik(?:e|ing)|cycl\w+|ride|spin\w*|ski(?:ing)?|run(?:ning)?(?!-)|jog\w*|walk\w*|hik\w+|swim\w*|yoga|kayak\w*|canoe\w*)\b/,
    { type: 'other' },
  ],
];

/** The `{ type, machine }` that a normalized cell names, or null. */
export function parseActivity(text) {
  return ACTIVITY_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}
