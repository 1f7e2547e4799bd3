import { ErrorBanner } from './banner';
import { ConfirmSheet } from './sheet';
import { useAsyncAction } from '../../hooks/use-async-action';

/** A ConfirmSheet that runs the async `action`, and then closes or shows its error. */
export function ConfirmActionSheet({ action, onClose, ...props }) {
  const { isPending, error, run } = useAsyncAction(async () => {
    await action();
    onClose();
  });
  return (
    <ConfirmSheet {...props} isLoading={isPending} onConfirm={run} onClose={onClose}>
      <ErrorBanner error={error} />
    </ConfirmSheet>
  );
}
