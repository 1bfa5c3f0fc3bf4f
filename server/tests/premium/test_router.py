from dataclasses import replace

import pytest

from dev.purchase_verifier import FakePurchaseVerifier
from tests.support.devices import register_device
from tests.support.premium import register_premium_device


@pytest.fixture
def services(services):
    return replace(services, purchase_verifier=FakePurchaseVerifier())


async def claim_purchase(client, device, purchase_ref, is_restore=False):
    claim = {"purchaseRef": purchase_ref, "isRestore": is_restore}
    return await client.put("/entitlement", json=claim, headers=device.headers)


async def get_entitlement(client, device):
    return (await client.get("/entitlement", headers=device.headers)).raise_for_status().json()


async def test_new_device_is_not_premium(client, device):
    expected = {"premium": False, "removesAds": False, "grantedAt": None, "restoredAt": None}
    assert await get_entitlement(client, device) == expected


async def test_verified_purchase_grants_premium_and_keeps_ads(client, device):
    await claim_purchase(client, device, "fake-purchase-1")

    expected = {"premium": True, "removesAds": False, "grantedAt": "2026-07-28T11:00:00Z", "restoredAt": None}
    assert await get_entitlement(client, device) == expected


async def test_ads_are_removed_when_the_store_product_says_so(client, device):
    response = await claim_purchase(client, device, "fake-purchase-ad-free-1")

    assert response.json()["removesAds"] is True


async def test_purchase_does_not_unlock_another_device(client, device):
    await claim_purchase(client, device, "fake-purchase-1")

    assert (await get_entitlement(client, await register_device(client)))["premium"] is False


async def test_restore_records_its_time_and_keeps_the_grant_time(client, device, clock):
    await claim_purchase(client, device, "fake-purchase-1")
    clock.advance_time(hours=1)

    body = (await claim_purchase(client, device, "fake-purchase-1", is_restore=True)).json()

    assert (body["grantedAt"], body["restoredAt"]) == ("2026-07-28T11:00:00Z", "2026-07-28T12:00:00Z")


async def test_restore_grants_premium_after_the_device_was_deleted(client, device):
    await claim_purchase(client, device, "fake-purchase-1")
    (await client.delete("/devices/me", headers=device.headers)).raise_for_status()

    response = await claim_purchase(client, await register_device(client), "fake-purchase-1", is_restore=True)

    assert response.json()["premium"] is True


async def test_rejected_reference_grants_nothing(client, device):
    response = await claim_purchase(client, device, "invented")

    assert (response.status_code, response.json()["code"]) == (422, "purchase_rejected")
    assert (await get_entitlement(client, device))["premium"] is False


@pytest.mark.parametrize("purchase_ref", ["invented", "fake-store-unavailable"])
async def test_refused_claim_keeps_an_earlier_purchase(client, device, purchase_ref):
    await claim_purchase(client, device, "fake-purchase-1")

    await claim_purchase(client, device, purchase_ref)

    assert (await get_entitlement(client, device))["premium"] is True


async def test_purchase_that_the_store_no_longer_confirms_ends_premium(client, runtime):
    device = await register_premium_device(client, runtime)

    assert (await get_entitlement(client, device))["premium"] is False


@pytest.mark.parametrize("purchase_ref", ["", "fake-purchase\x00", "fake-purchase" + "x" * 20_000], ids=len)
async def test_malformed_reference_is_refused(client, device, purchase_ref):
    response = await claim_purchase(client, device, purchase_ref)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_claims_are_rate_limited_per_device(client, device):
    status_codes = [(await claim_purchase(client, device, "invented")).status_code for _ in range(31)]

    assert status_codes == [422] * 30 + [429]
