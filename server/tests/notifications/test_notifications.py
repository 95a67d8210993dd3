from uuid import uuid4

import pytest
from sqlalchemy import update

from spokeline.models.notifications import NotificationRecipient
from tests.support.factories import create_dealer
from tests.support.notifications import create_notification, get_notification, post_notification
from tests.support.responses import get_field_errors, get_json, list_items, list_values, read_json


@pytest.fixture
async def dealers(client):
    return [
        await create_dealer(client, name="Northgate", region="North"),
        await create_dealer(client, name="Harbour", region="South"),
        await create_dealer(client, name="Moorland", region="North", status="suspended"),
    ]


def list_recipient_names(client, notification):
    return list_values(client, f"/notifications/{notification['id']}/recipients", "dealerName")


async def test_audience_all_reaches_active_dealers_only(client, dealers):
    notification = await create_notification(client)
    assert (notification["status"], notification["recipientCount"]) == ("sent", 2)
    assert await list_recipient_names(client, notification) == ["Harbour", "Northgate"]


async def test_region_reaches_its_active_dealers_in_any_spelling(client, dealers):
    notification = await create_notification(client, audience="region", region="north ")
    assert notification["region"] == "North"
    assert await list_recipient_names(client, notification) == ["Northgate"]


async def test_selected_dealer_is_reached_once_even_if_suspended(client, dealers):
    dealer_ids = [dealers[2]["id"]] * 2
    notification = await create_notification(client, audience="selected", dealerIds=dealer_ids)
    assert await list_recipient_names(client, notification) == ["Moorland"]


async def test_each_recipient_gets_a_timeline_event(client, dealers):
    await create_notification(client)
    dealer_ids = await list_values(client, "/activity", "dealerId", kind="notified")
    assert sorted(dealer_ids) == sorted(dealer["id"] for dealer in dealers[:2])


@pytest.mark.parametrize(("region", "expected_count"), [("North", 1), ("West", 0)])
async def test_preview_counts_recipients(client, dealers, region, expected_count):
    body = {"audience": "region", "region": region}
    response = await client.post("/notifications/preview", json=body)
    assert read_json(response) == {"recipientCount": expected_count}


async def test_preview_writes_nothing(client, dealers):
    read_json(await client.post("/notifications/preview", json={"audience": "all"}))
    assert await list_items(client, "/notifications") == []


async def test_zero_recipients_blocks_sending(client):
    assert read_json(await post_notification(client), 422)["code"] == "no_recipients"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"title": "x" * 81}, "title"),
        ({"body": "x" * 1001}, "body"),
        ({"audience": "region"}, "region"),
        ({"audience": "region", "region": "West"}, "region"),
        ({"audience": "selected", "scheduledAt": "2027-04-01T09:00Z"}, "dealerIds"),
        ({"audience": "selected", "dealerIds": [str(uuid4())]}, "dealerIds"),
        ({"scheduledAt": "2027-03-24T15:59Z"}, "scheduledAt"),
    ],
)
async def test_invalid_notification_is_a_field_error(client, dealer, overrides, expected_field):
    assert list(get_field_errors(await post_notification(client, **overrides))) == [expected_field]
    assert await list_items(client, "/notifications") == []


async def test_read_count_follows_read_at(client, database, dealers):
    notification = await create_notification(client)
    async with database.begin() as transaction:
        await transaction.execute(
            update(NotificationRecipient)
            .where(NotificationRecipient.dealer_id == dealers[0]["id"])
            .values(read_at=transaction.now)
        )
    assert (await get_notification(client, notification))["readCount"] == 1


async def test_recipients_are_paged_by_name(client, dealers):
    path = f"/notifications/{(await create_notification(client))['id']}/recipients"
    cursor = (await get_json(client, path, limit=1))["nextCursor"]
    assert await list_values(client, path, "dealerName", cursor=cursor) == ["Northgate"]


async def test_recipients_of_an_unknown_notification_are_not_found(client):
    assert (await client.get(f"/notifications/{uuid4()}/recipients")).status_code == 404


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [({}, ["Later", "Now"]), ({"status": "scheduled"}, ["Later"]), ({"q": "recall"}, ["Now"])],
)
async def test_filter_selects_matching_notifications(client, dealer, parameters, expected_titles):
    await create_notification(client, title="Now", body="Brake recall")
    await create_notification(client, title="Later", scheduledAt="2027-04-01T09:00Z")
    assert await list_values(client, "/notifications", "title", **parameters) == expected_titles
