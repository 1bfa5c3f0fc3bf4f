import pytest

from tests.support.premium import register_premium_device


@pytest.mark.parametrize("purchase_ref", ["invented", "fake-purchase-1"])
async def test_no_reference_unlocks_premium(client, device, purchase_ref):
    response = await client.put("/entitlement", json={"purchaseRef": purchase_ref}, headers=device.headers)

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")
    assert (await client.get("/entitlement", headers=device.headers)).json()["premium"] is False


async def test_stored_entitlement_holds_while_the_store_is_unavailable(client, runtime):
    device = await register_premium_device(client, runtime)

    assert (await client.get("/entitlement", headers=device.headers)).json()["premium"] is True
