from tests.support.factories import create_brand, create_dealer, update_record
from tests.support.responses import get_field_errors, get_json, list_items, list_values


async def test_edit_lists_its_author_record_and_field_changes(client, dealer):
    await update_record(client, "/dealers", dealer, city="York")
    event, _ = await list_items(client, "/activity")
    assert (event["adminName"], event["dealerName"]) == ("Alex Rivera", dealer["name"])
    assert (event["recordType"], event["recordId"]) == ("dealer", dealer["id"])
    assert event["fieldChanges"] == [{"field": "city", "oldValue": "Leeds", "newValue": "York"}]


async def test_event_without_a_dealer_is_only_in_the_network_log(client, dealer):
    await create_brand(client)
    assert await list_values(client, "/activity", "recordType") == ["brand", "dealer"]
    assert await list_values(client, "/activity", "recordType", dealerId=dealer["id"]) == ["dealer"]


async def test_repeated_kind_matches_any_of_its_values(client, dealer):
    dealer = await update_record(client, "/dealers", dealer, city="York")
    await update_record(client, "/dealers", dealer, status="suspended")
    expected_kinds = ["status_changed", "record_created"]
    assert await list_values(client, "/activity", "kind", kind=expected_kinds) == expected_kinds


async def test_date_range_uses_business_days(client, clock):
    dealer_ids = []
    for timestamp in ("01T05:59:59", "01T06:00:00", "02T05:59:59", "02T06:00:00"):
        clock.set_time(f"2027-10-{timestamp}Z")
        dealer_ids.append((await create_dealer(client))["id"])
    period = {"from": "2027-10-01", "to": "2027-10-01"}
    assert await list_values(client, "/activity", "dealerId", **period) == dealer_ids[2:0:-1]


async def test_events_with_equal_timestamps_page_newest_first(client):
    brand_ids = [(await create_brand(client))["id"] for _ in range(3)]
    first_page = await get_json(client, "/activity", limit=2)
    events = first_page["items"] + await list_items(
        client, "/activity", cursor=first_page["nextCursor"]
    )
    assert [event["recordId"] for event in events] == brand_ids[::-1]


async def test_unknown_kind_is_a_field_error(client):
    assert list(get_field_errors(await client.get("/activity?kind=other"))) == ["kind.0"]
