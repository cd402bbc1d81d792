import Trash from 'lucide-react-native/icons/trash-2';

import { EmptyState } from './EmptyState';
import { HeaderBar } from './HeaderBar';
import { ScreenLayout } from './ScreenLayout';

type Props = { title: string; message: string; onBack: () => void };

/** Replaces the screen of a deleted record, whose row can be pressed until the log has reloaded. */
export function DeletedRecordLayout({ title, message, onBack }: Props) {
  return (
    <ScreenLayout header={<HeaderBar title={title} onBack={onBack} />}>
      <EmptyState icon={Trash} title={message} />
    </ScreenLayout>
  );
}
