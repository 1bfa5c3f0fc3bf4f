from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class RegisteredDevice:
    id: UUID
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


async def register_device(client):
    body = (await client.post("/devices", json={"platform": "ios"})).raise_for_status().json()
    return RegisteredDevice(UUID(body["deviceId"]), body["token"])
