import type licenseTexts from './licenseTexts.json';

export type Attribution = {
  name: string;
  copyright: string;
  licenseName: keyof typeof licenseTexts;
};

/** Each license requires its copyright notice and its full text in every copy of the app. */
export const ATTRIBUTIONS: Attribution[] = [
  {
    name: 'Roboto font',
    copyright:
      'Copyright 2011 The Roboto Project Authors (https://github.com/googlefonts/roboto-classic)',
    licenseName: 'SIL Open Font License 1.1',
  },
  {
    name: 'DSEG font',
    copyright:
      'Copyright (c) 2017, keshikan (http://www.keshikan.net), with Reserved Font Name "DSEG".',
    licenseName: 'SIL Open Font License 1.1',
  },
  {
    name: 'Feather icons',
    copyright: 'Copyright (c) 2013-present Cole Bemis',
    licenseName: 'MIT License',
  },
  {
    name: 'Expo Vector Icons',
    copyright: 'Copyright (c) 2015 Joel Arvidsson\nCopyright (c) 2020 650 Industries',
    licenseName: 'MIT License',
  },
  {
    name: 'Lucide icons',
    copyright: 'Copyright (c) 2026 Lucide Icons and Contributors',
    licenseName: 'ISC License',
  },
];
