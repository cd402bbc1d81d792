import { findCopyrights } from '../../tools/notices/findCopyrights';

test.each([
  ['MIT License\r\n\r\nCopyright (c) Alpha\r\n', 'Copyright (c) Alpha'],
  [' * Copyright(c) 2020 Alpha', 'Copyright(c) 2020 Alpha'],
  ['// Copyright 2020 Alpha', 'Copyright 2020 Alpha'],
  ['// Copyright Alpha, Inc. and others.', 'Copyright Alpha, Inc. and others.'],
  [' * @copyright 2020 Alpha', 'Copyright 2020 Alpha'],
  ['/*! © 2020 Alpha */ run();', '© 2020 Alpha'],
  [
    'Copyright 2020 Alpha,\r\nwith Reserved Font Name "A".\r\nTerms',
    'Copyright 2020 Alpha, with Reserved Font Name "A".',
  ],
])('finds the statement in %j', (text, expectedStatement) => {
  expect(findCopyrights([text])).toEqual([expectedStatement]);
});

test.each([
  'The above copyright notice shall be included',
  'copyright notice, this list of conditions',
  'Copyright Holder. This restriction only applies',
])('ignores the license prose %j', (text) => {
  expect(findCopyrights([text])).toEqual([]);
});

test('splits statements that a comma separates', () => {
  expect(findCopyrights(['Copyright (c) Alpha,\nCopyright (c) Beta'])).toEqual([
    'Copyright (c) Alpha',
    'Copyright (c) Beta',
  ]);
});

test('keeps only the first statement of a holder', () => {
  const texts = [
    'Copyright 2015-present Alpha, Inc.',
    'Copyright © 2024 Alpha. All rights reserved.',
  ];

  expect(findCopyrights(texts)).toEqual(['Copyright 2015-present Alpha, Inc.']);
});

test('keeps a holder whose name is a prefix of another', () => {
  expect(findCopyrights(['Copyright 2020 Alphanumeric', 'Copyright 2020 Alpha'])).toHaveLength(2);
});
