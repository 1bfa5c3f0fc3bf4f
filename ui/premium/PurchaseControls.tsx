import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PurchaseOutcome } from '@/core/premium/entitlement';
import type { Purchase } from '@/state/premium/usePurchase';
import { Button } from '@/ui/common/Button';
import { Notice, type NoticeProps } from '@/ui/common/Notice';

const NOTICE_BY_OUTCOME: Record<Exclude<PurchaseOutcome, 'unlocked'>, NoticeProps> = {
  pending: { message: 'Your purchase is waiting for approval. Premium unlocks once it goes through.' },
  cancelled: { message: 'Purchase canceled. You weren’t charged.' },
  failed: { tone: 'danger', message: 'That didn’t go through. Check your store account and try again.' },
  nothingToRestore: { message: 'Nothing to restore. Sign in to the store with the account that bought Premium.' },
  storeUnavailable: { tone: 'caution', message: 'The store isn’t available right now.' },
  unconfirmed: {
    tone: 'caution',
    message: 'Your purchase is safe, but we couldn’t confirm it yet. Check your connection, then tap Restore purchase.',
  },
  rejected: { tone: 'danger', message: 'The store didn’t confirm this purchase. It may have been refunded.' },
};

export function PurchaseControls({ purchase }: { purchase: Purchase }): ReactNode {
  const { offer, isOfferUnavailable, reloadOffer, action, isBusy, outcome, startAction } = purchase;
  const shownOutcome = outcome ?? (isOfferUnavailable ? 'storeUnavailable' : undefined);

  return (
    <View style={styles.controls}>
      {shownOutcome && shownOutcome !== 'unlocked' && (
        <Notice
          {...NOTICE_BY_OUTCOME[shownOutcome]}
          action={isOfferUnavailable ? { label: 'Try again', onPress: reloadOffer } : undefined}
        />
      )}
      <View>
        <Button
          label={offer ? `Buy Premium · ${offer.priceText}` : 'Buy Premium'}
          isBusy={isBusy ? action === 'buy' : !offer && !isOfferUnavailable}
          isDisabled={isBusy || !offer || outcome === 'pending' || outcome === 'unconfirmed'}
          onPress={() => startAction('buy')}
        />
        <Button
          label="Restore purchase"
          variant="plain"
          isBusy={isBusy && action === 'restore'}
          isDisabled={isBusy}
          onPress={() => startAction('restore')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10 },
});
