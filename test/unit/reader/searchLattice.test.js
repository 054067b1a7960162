import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeGreedy, joinText } from '../../../functions/scan/reader/text/decodeGreedy.js';
import { createEmissions } from '../../../functions/scan/reader/text/emissions.js';
import {
  compileTemplates,
  scoreText,
  searchLattice,
} from '../../../functions/scan/reader/text/searchLattice.js';
import { createLattice } from '../../support/textPanel.js';

const search = (text, templates) =>
  searchLattice(createEmissions(createLattice(text)), compileTemplates(templates));

test('greedy decoding keeps a doubled digit and trims spaces', () => {
  assert.equal(joinText(decodeGreedy(createLattice('  44 1 '))), '44 1');
});

test('the search lists the alternatives of an ambiguous glyph, likeliest first', () => {
  assert.deepEqual(search('2{83}', ['##']).slice(0, 2), ['28', '23']);
});

test('the search reads look-alike letters as digits', () => {
  assert.equal(search('S0O', ['###'])[0], '500');
});

test('the search restores a colon that was read as 1', () => {
  assert.equal(search('2106.7', ['#:##.#'])[0], '2:06.7');
});

test('the search restores dropped punctuation', () => {
  assert.equal(search('2067', ['#:##.#'])[0], '2:06.7');
});

test('the score of a text is the log of its probability', () => {
  const score = scoreText(createEmissions(createLattice('2{83}')), '23');
  assert.ok(Math.abs(score - Math.log(0.3)) < 0.01);
});
