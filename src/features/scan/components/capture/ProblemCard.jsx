import { Button, EmptyState } from '#shared/components';
import { useAnnouncement } from '#shared/hooks';
import { useServices } from '#shared/services';
import { SCAN_PROBLEMS } from '../../utils/scanProblems.js';

export function ProblemCard({ problem, onRetry }) {
  const { systemSettings } = useServices();
  const { icon = 'alert', title, message, action } = SCAN_PROBLEMS[problem];
  useAnnouncement(title);
  const buttons = {
    retry: <Button label="Try again" onPress={onRetry} />,
    openSettings: <Button label="Open settings" onPress={systemSettings.open} />,
  };
  return (
    <EmptyState icon={icon} title={title} message={message}>
      {buttons[action]}
    </EmptyState>
  );
}
