import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorCode } from '@/core/api/errors';
import { sendTestAlert } from '@/core/api/generated';
import { isPermissionMissing, useNotificationPermission } from '@/state/alerts/permissions';
import { useServices } from '@/state/services';
import { useShowToast } from '@/state/toast';
import { ICON_PROPS_BY_KIND } from '@/ui/alerts/alertKinds';
import { Button } from '@/ui/common/Button';
import { Section } from '@/ui/common/Section';

function describeFailure(error: unknown): string {
  return getErrorCode(error) === 'rate_limited'
    ? 'Wait a minute before sending another test alert.'
    : 'Couldn’t send a test alert. Check your connection and try again.';
}

export function TestAlertSection(): ReactNode {
  const { apiClient: client } = useServices();
  const showToast = useShowToast();
  const successText = isPermissionMissing(useNotificationPermission())
    ? 'Sent to the Alerts tab only, because notifications are off.'
    : 'Test alert sent.';
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendTestAlert({ client }),
    onSuccess: () => showToast(successText),
    onError: (error) => showToast(describeFailure(error)),
  });
  return (
    <Section>
      <Button label="Send a test alert" icon={ICON_PROPS_BY_KIND.test.icon} isBusy={isPending} onPress={mutate} />
    </Section>
  );
}
