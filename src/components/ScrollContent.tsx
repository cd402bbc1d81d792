import type { PropsWithChildren, Ref } from 'react';
import { ScrollView } from 'react-native';

type Props = PropsWithChildren<{ ref?: Ref<ScrollView> }>;

/** The scrolling body of a screen or sheet. A tap reaches its button while the keyboard is open. */
export function ScrollContent({ ref, children }: Props) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 py-3"
    >
      {children}
    </ScrollView>
  );
}
