import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldGroup } from '@/components/FieldGroup';
import { FLOW_STATUS_APPEARANCE } from '@/components/flowStatusAppearance';
import { StatusPill } from '@/components/StatusPill';
import type { FlowStatus } from '@/domain/flowRate';
import { FLOW_STATUS_DESCRIPTIONS, FLOW_STATUS_LABELS } from '@/utils/drawLabels';

import { DefinitionRow } from './DefinitionRow';

const STATUSES: FlowStatus[] = ['slow', 'inRange', 'overLimit'];

const SLOW_FLOW_CAUSES = [
  {
    symptom: 'One grade at one dispenser',
    cause: "That grade's filter first, then a partly closed shear valve or the meter.",
  },
  { symptom: 'Every grade on one hose', cause: 'The nozzle, swivel, breakaway or hose.' },
  {
    symptom: 'One grade across the site',
    cause: "The tank's submersible pump or its power, the check valve, or an empty tank.",
  },
  {
    symptom: 'One grade at a trickle, site-wide',
    cause:
      'A tripped line leak detector, which holds flow to about 3 GPM or less. Check for a real leak.',
  },
  {
    symptom: 'Midgrade and one other grade',
    cause: 'The supply of that other grade, which midgrade is blended from.',
  },
  {
    symptom: 'An ethanol blend, all of a sudden',
    cause: 'Water in the tank. Some filters are made to choke the flow when it reaches them.',
  },
];

export function ResultReference() {
  return (
    <>
      <FieldGroup title="Gasoline status">
        {STATUSES.map((status) => (
          <View
            key={status}
            accessible
            className="items-start gap-1 border-t border-border pb-0.5 pt-2"
          >
            <StatusPill label={FLOW_STATUS_LABELS[status]} {...FLOW_STATUS_APPEARANCE[status]} />
            <AppText>{FLOW_STATUS_DESCRIPTIONS[status]}</AppText>
          </View>
        ))}
      </FieldGroup>
      <FieldGroup title="Slow flow: what to check">
        {SLOW_FLOW_CAUSES.map(({ symptom, cause }) => (
          <DefinitionRow key={symptom} term={symptom} description={cause} />
        ))}
      </FieldGroup>
    </>
  );
}
