import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { ConfirmActions, type ConfirmActionsProps } from './ConfirmActions';
import { ScrollContent } from './ScrollContent';

type Props = ConfirmActionsProps & { title: string; message: string };

export function ConfirmSheet({ title, message, ...actionProps }: Props) {
  return (
    <BottomSheet
      title={title}
      footer={<ConfirmActions {...actionProps} />}
      onClose={actionProps.onCancel}
    >
      <ScrollContent>
        <AppText color="muted">{message}</AppText>
      </ScrollContent>
    </BottomSheet>
  );
}
