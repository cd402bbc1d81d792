import { parseSiteName, type Site } from '@/domain/site';
import { useWriteAttempt } from '@/utils/useWriteAttempt';

import { FieldError } from './FieldError';
import { ScrollContent } from './ScrollContent';
import { SingleFieldForm } from './SingleFieldForm';

type Props = {
  initialName?: string;
  /** The sites whose names are taken. */
  otherSites: Site[];
  /** Throws when the write fails. */
  onSubmit: (name: string) => void;
};

export function SiteNameForm({ initialName, otherSites, onSubmit }: Props) {
  const { attemptWrite, errorMessage } = useWriteAttempt({
    success: 'Site saved',
    failure: "Couldn't save site",
  });
  return (
    <ScrollContent>
      <SingleFieldForm
        autoFocus
        autoCapitalize="words"
        label="Site name"
        placeholder="Station or address"
        initialText={initialName}
        submitLabel="Save site"
        parseText={(text) => parseSiteName(text, otherSites)}
        onSubmit={(name) => attemptWrite(() => onSubmit(name))}
      />
      <FieldError message={errorMessage} />
    </ScrollContent>
  );
}
