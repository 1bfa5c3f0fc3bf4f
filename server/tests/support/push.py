async def collect_alerts(client, device):
    return (await client.post("/push/collections", headers=device.headers)).raise_for_status().json()["alerts"]
