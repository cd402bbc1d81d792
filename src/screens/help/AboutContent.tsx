import { FieldGroup } from '@/components/FieldGroup';
import { MAX_DRAW_COUNT } from '@/domain/draw';

import { Credits } from './Credits';
import { DefinitionRow } from './DefinitionRow';

export function AboutContent() {
  return (
    <>
      <FieldGroup title="What stays on your phone">
        <DefinitionRow
          term="No account, no network access"
          description="Your data leaves this phone only when you export a file and pick where it goes in the share sheet."
        />
        <DefinitionRow
          term="Camera pictures are not kept"
          description="Only the totals that you confirm are saved."
        />
        <DefinitionRow
          term={`The log keeps your latest ${MAX_DRAW_COUNT} draws`}
          description="Once it is full, each new draw deletes the oldest."
        />
        <DefinitionRow
          term="A new phone starts empty"
          description="The log is left out of iCloud and Android backups. Export any draws that you need to keep."
        />
      </FieldGroup>
      <Credits />
    </>
  );
}
