import type { ReactNode } from 'react';

import { AboutContent } from './AboutContent';
import { GUIDE_STEPS } from './guideSteps';
import { StepContent } from './StepContent';
import appConfig from '../../../app.json';

type HelpPage = { overline: string; title: string; content: ReactNode };

export const HELP_PAGES: HelpPage[] = [
  ...GUIDE_STEPS.map((step, stepIndex) => ({
    overline: `Step ${stepIndex + 1} of ${GUIDE_STEPS.length}`,
    title: step.title,
    content: <StepContent step={step} />,
  })),
  {
    overline: `Version ${appConfig.expo.version}`,
    title: 'About DrawRate',
    content: <AboutContent />,
  },
];

export function getHelpPage(pageIndex: number): HelpPage {
  const page = HELP_PAGES[pageIndex];
  if (!page)
    throw new RangeError(`pageIndex must be 0 to ${HELP_PAGES.length - 1}, received ${pageIndex}`);
  return page;
}
