import { parseSiteName, type Site } from '@/domain/site';

import { ScrollContent } from './ScrollContent';
import { SingleFieldForm } from './SingleFieldForm';

type Props = {
  initialName?: string;
  /** The sites whose names are taken. */
  otherSites: Site[];
  onSubmit: (name: string) => void;
};

export function SiteNameForm({ initialName, otherSites, onSubmit }: Props) {
  return (
    <ScrollContent>
      <SingleFieldForm
        autoFocus
        autoCapitalize="words"
        label="Site name"
        placeholder="Station or address"
        initialText={initialName}
        submitLabel="Save site"
        submitErrorMessage="Couldn't save site. Try again."
        parseText={(text) => parseSiteName(text, otherSites)}
        onSubmit={onSubmit}
      />
    </ScrollContent>
  );
}
