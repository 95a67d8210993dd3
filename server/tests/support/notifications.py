from tests.support.responses import get_json, read_json


def post_notification(client, **overrides):
    body = {
        "title": "Spring price list",
        "body": "New prices apply from April 1.",
        "audience": "all",
    }
    return client.post("/notifications", json=body | overrides)


async def create_notification(client, **overrides):
    return read_json(await post_notification(client, **overrides), 201)


def post_cancellation(client, notification):
    return client.post(f"/notifications/{notification['id']}/cancel")


async def get_notification(client, notification):
    return await get_json(client, f"/notifications/{notification['id']}")
