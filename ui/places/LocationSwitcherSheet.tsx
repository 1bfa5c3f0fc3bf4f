import type { ReactNode } from 'react';

import { Notice } from '@/ui/common/Notice';
import { Sheet } from '@/ui/common/Sheet';

export function LocationSwitcherSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  return (
    <Sheet isOpen={isOpen} title="Choose location" onClose={onClose}>
      <Notice message="Press and hold anywhere on the map to choose that spot." />
    </Sheet>
  );
}
