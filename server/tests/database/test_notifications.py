import asyncio

import pytest

from rainsweep.database.notifications import MAX_PAYLOAD_BYTES, publish_notification, publish_notifications
from tests.support.database import terminate_connections
from tests.support.polling import wait_until


async def publish_payload(runtime, payload):
    async with runtime.create_session.begin() as session:
        await publish_notification(session, "example", payload)


async def test_subscriber_receives_committed_payload(runtime):
    payloads = []
    runtime.notifications.subscribe_to_topic("example", payloads.append)

    await publish_payload(runtime, "a:b")

    assert await wait_until(lambda: payloads) == ["a:b"]


async def test_subscriber_receives_every_payload_of_a_batch(runtime):
    payloads = []
    runtime.notifications.subscribe_to_topic("example", payloads.append)

    async with runtime.create_session.begin() as session:
        await publish_notifications(session, "example", ["a,b", "c"])

    await wait_until(lambda: "c" in payloads)
    assert payloads == ["a,b", "c"]


async def test_subscription_survives_database_restart(runtime, database_url):
    payloads = []
    reconnected = asyncio.Event()
    runtime.notifications.subscribe_to_topic("example", payloads.append)
    runtime.notifications.subscribe_to_reconnect(reconnected.set)
    terminate_connections(database_url)
    await wait_until(reconnected.is_set)

    await publish_payload(runtime, "after restart")

    assert await wait_until(lambda: payloads) == ["after restart"]


async def test_oversized_payload_is_refused(runtime):
    with pytest.raises(ValueError, match="payload must be at most"):
        await publish_payload(runtime, "x" * (MAX_PAYLOAD_BYTES + 1))
