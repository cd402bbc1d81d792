import { filterBySiteName, parseSiteName } from '@/domain/site';

import { buildSite } from '../support/builders';

test('trims a site name and collapses its spaces', () => {
  expect(parseSiteName('  Maple \t St ', []).value).toBe('Maple St');
});

test.each(['', '   ', '\u200b'])('rejects the blank name %j', (text) => {
  expect(parseSiteName(text, []).message).toBe('Site name is required.');
});

test('counts an emoji as one character', () => {
  expect(parseSiteName('🚚'.repeat(60), []).isValid).toBe(true);
});

test('names the length of an over-long name', () => {
  expect(parseSiteName('a'.repeat(61), []).message).toBe(
    'Site name is too long: 61 characters, and the limit is 60.',
  );
});

test.each([
  ['CAFÉ', 'café'],
  ['Cafe\u0301', 'café'],
  ['HAUPTSTRASSE', 'Hauptstraße'],
  ["Miller's", 'Miller’s'],
  ['maple   st', 'Maple St'],
])('%j duplicates %j', (text, existingName) => {
  expect(parseSiteName(text, [buildSite(existingName)]).message).toBe(
    `A site named “${existingName}” already exists.`,
  );
});

test('reserves the name Unassigned', () => {
  expect(parseSiteName('unassigned', []).message).toBe(
    '“Unassigned” is reserved for draws without a site.',
  );
});

test.each([
  [' APLE ', ['Maple St']],
  ['%', ['100% Fuel']],
  ['_', ['Lot_9']],
  ["r's", ['Miller’s Café']],
  ['cafe', ['Miller’s Café']],
  ['.*', []],
])('searching for %j finds %j', (query, expectedNames) => {
  const names = ['Maple St', '100% Fuel', 'Lot_9', 'Miller’s Café'];
  expect(filterBySiteName(names, query, (name) => name)).toEqual(expectedNames);
});
