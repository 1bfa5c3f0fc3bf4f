"""The source ids of severe events. A warning has one as an emergency and another as a plain warning."""

from collections.abc import Iterable

from rainsweep.layers.warnings.lifecycle import EMERGENCY_SUFFIX, build_warning_id
from rainsweep.layers.warnings.schemas import WarningMessage


def get_source_id(message: WarningMessage) -> str:
    """Unlike `message.id`, it loses the suffix in a downgrade, so that a second emergency can still alert."""
    return message.id if message.is_emergency else message.id.removesuffix(EMERGENCY_SUFFIX)


def get_emergency_source_id(message: WarningMessage) -> str:
    return build_warning_id(message.id, is_emergency=True)


def collect_source_ids(messages: Iterable[WarningMessage]) -> set[str]:
    """Return the source ids of the events that stop `messages` from alerting a device again."""
    return {
        source_id for message in messages for source_id in (get_source_id(message), get_emergency_source_id(message))
    }
