from rainsweep.premium.models import EntitlementRow
from tests.support.devices import register_device


async def register_premium_device(client, runtime):
    device = await register_device(client)
    async with runtime.create_session.begin() as session:
        session.add(
            EntitlementRow(
                device_id=device.id, premium=True, purchase_ref="test", removes_ads=False, granted_at=runtime.get_time()
            )
        )
    return device
