import type { ReactNode } from 'react';

import { CalculationCard } from '@/components/CalculationCard';
import { Notice } from '@/components/Notice';
import { GASOLINE_GRADES } from '@/domain/grade';
import { OFFSETS_GAL } from '@/domain/volume';
import { formatGallons } from '@/utils/formatNumbers';

import { EXAMPLE_MEASUREMENT, EXAMPLE_OFFSET_TEXT, TEST_CAN_CAPACITY_GAL } from './exampleDraw';
import { CameraIllustration } from './illustrations/CameraIllustration';
import { PrimingIllustration } from './illustrations/PrimingIllustration';
import { ReadingIllustration } from './illustrations/ReadingIllustration';
import { ResultIllustration } from './illustrations/ResultIllustration';
import { SafetyIllustration } from './illustrations/SafetyIllustration';
import { StartPointIllustration } from './illustrations/StartPointIllustration';
import { TimingIllustration } from './illustrations/TimingIllustration';
import { ResultReference } from './ResultReference';

const NONZERO_OFFSETS_TEXT = OFFSETS_GAL.filter((offsetGal) => offsetGal > 0)
  .map(formatGallons)
  .join(' or ');

export type GuideStep = {
  title: string;
  illustration: ReactNode;
  instructions: string[];
  /** Shown below `instructions`. */
  details: ReactNode;
};

export const GUIDE_STEPS: GuideStep[] = [
  {
    title: 'Set up safely',
    illustration: <SafetyIllustration />,
    instructions: [
      'Cone off the pump, find the emergency stop and keep an extinguisher in reach.',
      'Stand the test can on the ground. Static builds up on a bed liner or carpet.',
      'Keep the nozzle touching the can while fuel flows. Use only a metal funnel.',
    ],
    details: (
      <Notice
        variant="warning"
        title="Keep the phone out of the vapor"
        message="Hold it well off the ground, away from the can's opening and over 18 inches from the dispenser. The site's rules on phones come first."
      />
    ),
  },
  {
    title: 'Prime the hose',
    illustration: <PrimingIllustration />,
    instructions: [
      'Authorize the pump and wait a few seconds. Opening the nozzle during the leak check can slow the flow.',
      'After a filter or hose change, run fuel into the can until it stops spitting air.',
      'Hang up and return the fuel to its tank. A blend goes in the lower-octane tank.',
    ],
    details: (
      <Notice
        title="Begin with an empty can"
        message="Before each draw, drain the can and let the pump reset to 0.000."
      />
    ),
  },
  {
    title: 'Choose a start point',
    illustration: <StartPointIllustration />,
    instructions: [
      `Flow takes a moment to build. To skip that part, set “Start at” to ${NONZERO_OFFSETS_TEXT}.`,
      `With ${EXAMPLE_OFFSET_TEXT}, tap Start as the pump passes ${EXAMPLE_OFFSET_TEXT}. DrawRate subtracts this start offset from your reading.`,
      'With 0.000, tap Start as the nozzle opens.',
    ],
    details: (
      <Notice
        variant="warning"
        title="Watch the pump, not the phone"
        message="Tapping Start before your start point makes the result too low, and can hide a pump that is over the limit."
      />
    ),
  },
  {
    title: 'Time the draw',
    illustration: <TimingIllustration />,
    instructions: [
      'On the Meter, choose the site, the pump and the grade.',
      'Hold the nozzle wide open, tap Start at your start point and keep the flow steady.',
      `Close the nozzle and tap Stop together, before the pump reaches ${TEST_CAN_CAPACITY_GAL} gallons and the can is full.`,
    ],
    details: (
      <Notice
        variant="warning"
        title="Stop at full flow"
        message="Stop before topping off, and before a prepaid sale slows down. Either one makes the result too low."
      />
    ),
  },
  {
    title: 'Read the meter',
    illustration: <ReadingIllustration />,
    instructions: [
      'Type the gallons shown at Stop, with every decimal. DrawRate does the rest.',
      'Check the site, pump and grade, add a note if you need one, and tap Save.',
    ],
    details: <CalculationCard measurement={EXAMPLE_MEASUREMENT} grade="Regular" />,
  },
  {
    title: 'Use Camera mode',
    illustration: <CameraIllustration />,
    instructions: [
      'Choose Camera. Let the pump clear the last sale, then tap “Capture start total”.',
      'Hold the phone upright, with only the gallons in the box. Check the number against the pump and tap Use.',
      'Time the draw and capture the stop total. The live rate is only an estimate.',
    ],
    details: (
      <Notice
        title="If the display won't read"
        message="Avoid glare, zoom in or use the flashlight. Or type the total: your time is kept."
      />
    ),
  },
  {
    title: 'Know your result',
    illustration: <ResultIllustration />,
    instructions: [
      `Only gasoline (${GASOLINE_GRADES.join(', ')}) gets a status. Other fuels show just the rate.`,
      'Repeat any result near a limit. A late tap matters most on a short draw.',
      "DrawRate relies on the pump's own meter, so it does not check calibration.",
    ],
    details: <ResultReference />,
  },
];
