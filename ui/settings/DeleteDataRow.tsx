import { useMutation } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';

import { deleteUserData } from '@/core/deleteUserData';
import { useServices } from '@/state/services';
import { useShowToast } from '@/state/toast';
import { useTheme } from '@/theme';
import { ConfirmSheet } from '@/ui/common/ConfirmSheet';
import { ListRow } from '@/ui/common/ListRow';

export function DeleteDataRow(): ReactNode {
  const services = useServices();
  const { colors } = useTheme();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteUserData(services),
    onSuccess: () => showToast('Your data has been deleted.'),
    // The sheet shows the failure, and the user may have closed it while waiting.
    onError: () => setIsConfirming(true),
  });

  const openConfirmation = (): void => {
    if (deletion.isError) deletion.reset();
    setIsConfirming(true);
  };

  return (
    <>
      <ListRow
        icon={TrashIcon}
        iconColor={colors.danger}
        title="Delete my data"
        titleColor="danger"
        trailing={null}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete your data?"
        message="This removes your location, places, alerts and settings from Rainsweep and from this phone. It can’t be undone. If you bought Premium, you can restore it."
        confirmLabel="Delete everything"
        isBusy={deletion.isPending}
        errorMessage={deletion.isError ? 'Couldn’t delete your data. Check your connection and try again.' : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
