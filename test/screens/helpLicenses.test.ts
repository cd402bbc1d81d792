import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { LICENSE_NOTICES } from '@/screens/help/attributions';
import { getNoticeParagraphs } from '@/screens/help/licenses';
import packageNotices from '@/screens/help/packageNotices.json';

import { getButton, pressButton, queryButton, selectOption } from '../support/actions';
import { renderApp } from '../support/renderApp';

async function openLicenses() {
  await renderApp();
  await pressButton('Help');
  await pressButton('Contents');
  await selectOption('About DrawRate');
  await pressButton(/^Open-source licenses/);
}

function readParagraphs(path) {
  return readFileSync(`node_modules/${path}`, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

function getParagraphTexts(overrides) {
  const notice = { name: 'alpha', copyrights: ['Copyright 2020 Alpha'], ...overrides };
  return getNoticeParagraphs(notice).map(({ text }) => text);
}

describe('the licenses sheet', () => {
  test('lists the fonts and icons first, then the code libraries', async () => {
    await openLicenses();

    const rows = screen.getAllByRole('button', { name: /, (MIT|OFL)/ }).slice(0, 5);

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Roboto font, MIT, OFL-1.1',
      'DSEG font, OFL-1.1',
      'Lucide icons, ISC, MIT',
      'Feather icons, MIT',
      '@babel/runtime, MIT',
    ]);
  });

  test('does not mount the rows at the end of the list', async () => {
    await openLicenses();

    expect(LICENSE_NOTICES).toContainEqual(expect.objectContaining({ name: 'yup' }));
    expect(queryButton(/^yup/)).toBeNull();
  });

  test.each([
    [/^Roboto font/, '@expo-google-fonts/roboto/LICENSE_FONT', /^Copyright/],
    [/^DSEG font/, 'dseg/DSEG-LICENSE.txt', /^Copyright.*Reserved Font Name/],
    [/^DSEG font/, 'dseg/DSEG-LICENSE.txt', /^The OFL allows/],
    [/^Lucide icons/, 'lucide-react-native/LICENSE', /^THE SOFTWARE.*THE AUTHOR DISCLAIMS/],
    [/^Feather icons/, 'lucide-react-native/LICENSE', /^Copyright.*Cole Bemis/],
    [/^@babel\/runtime/, '@babel/runtime/LICENSE', /^Copyright/],
    [/^@babel\/runtime/, '@babel/runtime/LICENSE', /^Permission/],
  ])('%s shows the paragraph of %s that matches %s', async (name, licensePath, pattern) => {
    const expectedText = readParagraphs(licensePath).find((text) => pattern.test(text));
    await openLicenses();

    await pressButton(name);

    expect(screen.getByText(expectedText, { exact: false })).toBeVisible();
  });

  test('a notice is announced and hides the list from screen readers', async () => {
    await openLicenses();

    await pressButton(/^DSEG font/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('DSEG font');
    expect(queryButton(/^Roboto font/)).toBeNull();
  });

  test('All licenses returns to the list without remounting the modal', async () => {
    await openLicenses();
    const modal = screen.UNSAFE_getByType(Modal);
    await pressButton(/^DSEG font/);

    await pressButton('All licenses');

    expect(getButton(/^Roboto font/)).toBeVisible();
    expect(screen.UNSAFE_getByType(Modal)).toBe(modal);
  });

  test('Dismiss on a notice returns to the About page', async () => {
    await openLicenses();
    await pressButton(/^DSEG font/);

    await pressButton('Dismiss');

    expect(queryButton('Dismiss')).toBeNull();
    expect(screen.getByText('Roboto, DSEG, Lucide and Feather')).toBeVisible();
  });
});

test('LICENSE_NOTICES has every generated notice and that of Feather', () => {
  expect(LICENSE_NOTICES).toHaveLength(packageNotices.length + 1);
});

describe('getNoticeParagraphs', () => {
  test.each([
    ['MIT', /^Permission is hereby granted/],
    ['ISC', /^Permission to use/],
    ['BSD-2-Clause', /^Redistribution and use/],
    ['BSD-3-Clause', /^Redistribution and use/],
  ])('omits the placeholder copyright line of %s', (licenseId, expectedText) => {
    const [, , firstTerm] = getParagraphTexts({ licenseIds: [licenseId] });

    expect(firstTerm).toMatch(expectedText);
  });

  test('returns the NOTICE file and the whole text of each license', () => {
    const texts = getParagraphTexts({
      licenseIds: ['Apache-2.0', 'MIT'],
      noticeFileText: 'Includes Beta.',
    });

    expect(texts.slice(0, 4)).toEqual([
      'Copyright 2020 Alpha',
      'Includes Beta.',
      'Apache License 2.0',
      'Apache License Version 2.0, January 2004 http://www.apache.org/licenses/',
    ]);
    expect(texts).toContain('END OF TERMS AND CONDITIONS');
    expect(texts.at(-1)).toMatch(/OTHER DEALINGS IN THE SOFTWARE\.$/);
  });
});
