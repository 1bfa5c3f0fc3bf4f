"""After a rain alert, the next one needs both the cooldown and a dry spell."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple

COOLDOWN = timedelta(minutes=90)
MIN_DRY_SPELL = timedelta(minutes=30)
# One missing radar frame. It may have rained during a longer gap.
MAX_OBSERVATION_GAP = timedelta(minutes=20)


class Observation(NamedTuple):
    time: datetime
    # Known to be below the device's minimum intensity.
    is_dry: bool


class RainSuppression(NamedTuple):
    alert_expires_at: datetime
    # When the alert reached the phone.
    alert_delivered_at: datetime | None
    # The time of the newest observation that has been applied.
    observed_at: datetime
    dry_since: datetime | None = None

    def is_blocking(self, now: datetime) -> bool:
        return self.alert_delivered_at is not None or now < self.alert_expires_at


def advance_suppression(
    suppression: RainSuppression, observations: Iterable[Observation], now: datetime
) -> RainSuppression | None:
    """Apply `observations`, oldest first. Return None once the suppression has ended."""
    for observation in observations:
        if observation.time > suppression.observed_at:
            is_continuous = observation.time - suppression.observed_at <= MAX_OBSERVATION_GAP
            dry_since = (is_continuous and suppression.dry_since) or observation.time
            suppression = suppression._replace(
                observed_at=observation.time, dry_since=dry_since if observation.is_dry else None
            )
    return None if _has_ended(suppression, now) else suppression


def _has_ended(suppression: RainSuppression, now: datetime) -> bool:
    if suppression.alert_delivered_at is None:
        # It no longer blocks after the expiry, but a late acknowledgement must still start the cooldown.
        return now - suppression.alert_expires_at >= COOLDOWN
    dry_duration = suppression.observed_at - (suppression.dry_since or suppression.observed_at)
    return now - suppression.alert_delivered_at >= COOLDOWN and dry_duration >= MIN_DRY_SPELL
