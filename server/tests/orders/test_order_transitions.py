import pytest

from tests.support.factories import (
    create_inventory_item,
    create_order,
    create_product,
    fulfil_order,
    transition_order,
    update_record,
)
from tests.support.orders import post_transition
from tests.support.responses import get_field_errors, get_json, list_items, list_values, read_json

pytestmark = pytest.mark.usefixtures("inventory_item")


async def test_fulfilment_writes_a_sale_movement(client, order, inventory_item):
    fulfilled_order = await fulfil_order(client, order)
    movement, _ = await list_items(client, f"/inventory/{inventory_item['id']}/movements")
    assert (movement["delta"], movement["reason"], movement["qtyAfter"]) == (-2, "sale", 3)
    assert movement["orderNumber"] == order["number"]
    assert fulfilled_order["lines"][0]["qtyOnHand"] == 3


async def test_fulfilment_issues_the_invoice(client, order):
    fulfilled_order = await fulfil_order(client, order)
    invoice = await get_json(client, f"/invoices/{fulfilled_order['invoiceId']}")
    assert (invoice["number"], invoice["amount"]) == (fulfilled_order["invoiceNumber"], "236.00")
    assert invoice["issueDate"] == fulfilled_order["fulfilledOn"] == "2027-03-24"


async def test_fulfilment_appears_in_the_dealer_activity(client, dealer, order):
    await fulfil_order(client, order)
    summaries = await list_values(client, "/activity", "summary", dealerId=dealer["id"])
    assert f"Order {order['number']} fulfilled" in summaries


async def test_backdated_fulfilment_dates_the_invoice(client, order):
    fulfilled_order = await fulfil_order(client, order, fulfilledOn="2027-02-21")
    invoice = await get_json(client, f"/invoices/{fulfilled_order['invoiceId']}")
    assert invoice["issueDate"] == "2027-02-21"


async def test_backdated_fulfilment_dates_the_product_sales(client, order):
    await fulfil_order(client, order, fulfilledOn="2027-02-21")
    period = {"from": "2027-02-21", "to": "2027-02-21"}
    report = await get_json(client, "/reports/sales-by-product", **period)
    assert report["totals"]["salesTotal"] == order["total"]


@pytest.mark.parametrize("fulfilled_on", ["2027-02-20", "2027-03-25"])
async def test_fulfilment_date_outside_the_past_31_days_is_rejected(client, order, fulfilled_on):
    await transition_order(client, order, "confirmed")
    response = await post_transition(client, order, "fulfilled", fulfilledOn=fulfilled_on)
    assert list(get_field_errors(response)) == ["fulfilledOn"]


@pytest.mark.parametrize(
    ("history", "expected_transitions"),
    [
        ([], ["confirmed", "cancelled"]),
        (["confirmed"], ["fulfilled", "cancelled"]),
        (["confirmed", "fulfilled"], []),
        (["confirmed", "cancelled"], []),
        (["cancelled"], []),
    ],
)
async def test_only_the_listed_transitions_are_allowed(
    client, order, history, expected_transitions
):
    for status in history:
        order = await transition_order(client, order, status)
    assert order["allowedTransitions"] == expected_transitions
    for status in {"pending", "confirmed", "fulfilled", "cancelled"} - set(expected_transitions):
        response = await post_transition(client, order, status)
        assert read_json(response, 422)["code"] == "invalid_transition"


async def test_confirmation_and_cancellation_record_their_times(client, clock, order):
    await transition_order(client, order, "confirmed")
    clock.advance_time(hours=1)
    cancelled_order = await transition_order(client, order, "cancelled")
    assert cancelled_order["confirmedAt"] == "2027-03-24T16:00:00Z"
    assert cancelled_order["cancelledAt"] == "2027-03-24T17:00:00Z"


async def test_shortage_names_each_short_line_and_changes_nothing(client, dealer, product):
    short_product = await create_product(client, name="City E-Bike 400")
    await create_inventory_item(client, dealer, short_product, qtyOnHand=3)
    products = [product, short_product, await create_product(client)]
    order = await create_order(client, dealer, products, qty=4)
    confirmed_order = await transition_order(client, order, "confirmed")

    response = await post_transition(client, order, "fulfilled")

    assert get_field_errors(response) == {
        "lines.1.qty": "Insufficient stock: 3 available",
        "lines.2.qty": "Insufficient stock: 0 available",
    }
    assert response.json()["code"] == "insufficient_stock"
    assert "City E-Bike 400" in response.json()["detail"]
    assert await get_json(client, f"/orders/{order['id']}") == confirmed_order


async def test_transition_with_stale_updated_at_conflicts(client, order):
    await transition_order(client, order, "confirmed")
    response = await post_transition(client, order, "cancelled", updatedAt=order["updatedAt"])
    assert read_json(response, 409)["code"] == "edit_conflict"


async def test_suspended_dealer_keeps_its_existing_orders(client, dealer, order):
    await update_record(client, "/dealers", dealer, status="suspended")
    assert (await fulfil_order(client, order))["status"] == "fulfilled"


async def test_past_booking_can_be_fulfilled(client, clock, dealer, product):
    booking = await create_order(
        client, dealer, [product], type="booking", bookingDate="2027-03-24"
    )
    clock.advance_time(days=3)
    assert (await fulfil_order(client, booking))["fulfilledOn"] == "2027-03-27"


async def test_retried_fulfilment_replays_the_first_response(client, order):
    await transition_order(client, order, "confirmed")
    path = f"/orders/{order['id']}/transition"
    request = {"json": {"status": "fulfilled"}, "headers": {"Idempotency-Key": "fulfil-1"}}
    first_result = read_json(await client.post(path, **request))
    assert read_json(await client.post(path, **request)) == first_result
    assert await list_values(client, "/inventory", "qtyOnHand") == [3]
