import pytest

from spokeline.orders import queries
from tests.support.factories import create_dealer, create_order, fulfil_order, transition_order
from tests.support.responses import (
    get_csv_rows,
    get_field_errors,
    get_json,
    list_items,
    list_values,
    read_json,
)


async def test_pages_return_each_order_once_despite_an_insert(client, order_body):
    async def post_order():
        return read_json(await client.post("/orders", json=order_body), 201)["id"]

    expected_ids = [await post_order() for _ in range(120)]
    page = await get_json(client, "/orders")
    await post_order()
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(client, "/orders", cursor=page["nextCursor"])
        items += page["items"]
    assert [item["id"] for item in items] == expected_ids[::-1]


async def test_search_matches_the_number(client, dealer, product, order):
    await create_order(client, dealer, [product])
    assert await list_values(client, "/orders", "id", q=order["number"].lower()) == [order["id"]]


async def test_two_character_search_matches_the_number(client, order):
    assert await list_values(client, "/orders", "id", q=order["number"][-2:]) == [order["id"]]
    assert await list_values(client, "/orders", "id", q="OR") == [order["id"]]
    assert await list_items(client, "/orders", q="zq") == []


@pytest.mark.parametrize("max_listed_ids", [0, 500])
async def test_search_matches_the_customer_name(
    client, monkeypatch, dealer, product, order, max_listed_ids
):
    monkeypatch.setattr(queries, "_MAX_LISTED_CUSTOMER_IDS", max_listed_ids)
    await create_order(client, dealer, [product])
    assert await list_values(client, "/orders", "id", q="zoe mul") == [order["id"]]


@pytest.mark.usefixtures("order")
async def test_search_ignores_the_customer_phone(client):
    assert await list_items(client, "/orders", q="077009") == []


@pytest.fixture
async def cancelled_booking(client, product):
    """Differs from `order` in every filtered field."""
    booking = await create_order(
        client, await create_dealer(client), [product], type="booking", bookingDate="2027-04-01"
    )
    return await transition_order(client, booking, "cancelled")


@pytest.mark.usefixtures("cancelled_booking")
@pytest.mark.parametrize("field", ["type", "status", "dealerId", "customerId"])
async def test_filter_selects_only_the_matching_order(client, order, field):
    assert await list_values(client, "/orders", "id", **{field: order[field]}) == [order["id"]]


@pytest.mark.usefixtures("order", "cancelled_booking")
async def test_repeated_status_matches_any_of_its_values(client):
    assert len(await list_items(client, "/orders", status=["pending", "cancelled"])) == 2


async def test_date_range_uses_business_days(client, clock, dealer, product):
    for timestamp in ("2026-10-01T00:01Z", "2026-10-01T16:00Z", "2026-10-02T00:01Z"):
        clock.set_time(timestamp)
        await create_order(client, dealer, [product])
    date_range = {"from": "2026-10-01", "to": "2026-10-01"}
    assert await list_values(client, "/orders", "createdOn", **date_range) == ["2026-10-01"] * 2
    assert await list_values(client, "/orders", "createdOn", to="2026-09-30") == ["2026-09-30"]


async def test_reversed_date_range_is_a_field_error(client):
    response = await client.get("/orders?from=2027-03-02&to=2027-03-01")
    assert list(get_field_errors(response)) == ["to"]


@pytest.mark.parametrize(
    ("parameters", "expected_days"),
    [({}, ["09", "05", "01"]), ({"sort": "date", "to": "2027-04-05"}, ["01", "05"])],
)
@pytest.mark.usefixtures("order")
async def test_booking_date_sorts_and_filters(client, dealer, product, parameters, expected_days):
    for booking_date in ("2027-04-05", "2027-04-09", "2027-04-01"):
        await create_order(client, dealer, [product], type="booking", bookingDate=booking_date)
    dates = await list_values(
        client, "/orders", "bookingDate", dateField="bookingDate", **parameters
    )
    assert dates == [f"2027-04-{day}" for day in expected_days]


@pytest.mark.usefixtures("order", "inventory_item")
async def test_fulfilment_date_sorts_across_pages(client, dealer, product):
    for fulfilled_on in ("2027-03-20", "2027-03-10"):
        order = await create_order(client, dealer, [product])
        await fulfil_order(client, order, fulfilledOn=fulfilled_on)
    page = await get_json(client, "/orders", dateField="fulfilledOn", limit=1)
    last_items = await list_items(
        client, "/orders", dateField="fulfilledOn", cursor=page["nextCursor"]
    )
    dates = [item["fulfilledOn"] for item in page["items"] + last_items]
    assert dates == ["2027-03-20", "2027-03-10"]


async def test_export_has_the_filtered_orders(client, dealer, product, order):
    await create_order(client, dealer, [product])
    [row] = await get_csv_rows(client, "/orders", q="müller")
    assert (row["number"], row["customerName"]) == (order["number"], "Zoë Müller")
    assert (row["createdOn"], row["total"]) == ("2027-03-24", "236.00")
