import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** The scrolling body of a screen or sheet. A tap reaches its button while the keyboard is open. */
export function ScrollContent({ children }: PropsWithChildren) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 py-3"
    >
      {children}
    </ScrollView>
  );
}
