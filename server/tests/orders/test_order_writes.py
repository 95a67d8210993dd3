from uuid import uuid4

import pytest

from tests.support.factories import (
    create_customer,
    create_dealer,
    create_invoice,
    create_order,
    create_product,
    transition_order,
    update_record,
)
from tests.support.responses import get_field_errors, get_json, list_items, list_values, read_json


def get_totals(order):
    return order["subtotal"], order["taxTotal"], order["total"]


async def test_new_order_is_pending_with_taxed_totals(order):
    assert order["status"] == "pending"
    assert get_totals(order) == ("200.00", "36.00", "236.00")


async def test_half_cent_rounds_up(client, dealer):
    product = await create_product(client, unitPrice="1091.50", taxRatePct="15")
    order = await create_order(client, dealer, [product])
    assert get_totals(order) == ("1091.50", "163.73", "1255.23")


async def test_total_is_the_sum_of_rounded_lines(client, dealer):
    products = [await create_product(client, unitPrice="0.10", taxRatePct="5") for _ in range(3)]
    assert (await create_order(client, dealer, products))["total"] == "0.33"


async def test_total_that_overflows_is_a_field_error(client, product, order_body):
    lines = [{"productId": product["id"], "qty": 1_000_000, "unitPrice": "9999999999.99"}]
    response = await client.post("/orders", json=order_body | {"lines": lines})
    assert list(get_field_errors(response)) == ["lines"]


async def test_price_override_is_applied_and_logged(client, dealer, product):
    lines = [{"productId": product["id"], "qty": 1, "unitPrice": "80"}]
    assert (await create_order(client, dealer, [], lines=lines))["total"] == "94.40"
    assert await list_values(client, "/activity", "fieldChanges", kind="record_updated") == [
        [{"field": "unitPrice", "oldValue": "100.00", "newValue": "80.00"}]
    ]


async def test_suspended_dealer_takes_no_new_order(client, dealer, order_body):
    await update_record(client, "/dealers", dealer, status="suspended")
    assert list(get_field_errors(await client.post("/orders", json=order_body))) == ["dealerId"]


async def test_customer_of_another_dealer_is_a_field_error(client, order_body):
    customer = await create_customer(client, await create_dealer(client))
    response = await client.post("/orders", json=order_body | {"customerId": customer["id"]})
    assert list(get_field_errors(response)) == ["customerId"]


async def test_repeated_inactive_and_unknown_products_are_line_errors(client, product, order_body):
    inactive_product = await create_product(client, active=False)
    product_ids = [product["id"], product["id"], inactive_product["id"], str(uuid4())]
    lines = [{"productId": product_id, "qty": 1} for product_id in product_ids]
    response = await client.post("/orders", json=order_body | {"lines": lines})
    assert list(get_field_errors(response)) == [f"lines.{index}.productId" for index in (1, 2, 3)]
    assert await list_items(client, "/orders") == []


async def test_product_of_an_inactive_brand_is_a_line_error(client, product, order_body):
    brand = await get_json(client, f"/brands/{product['brandId']}")
    await update_record(client, "/brands", brand, active=False)
    response = await client.post("/orders", json=order_body)
    assert list(get_field_errors(response)) == ["lines.0.productId"]


@pytest.mark.parametrize("booking_date", [None, "2027-03-23"])
async def test_booking_needs_a_date_from_today(client, order_body, booking_date):
    body = order_body | {"type": "booking", "bookingDate": booking_date}
    assert list(get_field_errors(await client.post("/orders", json=body))) == ["bookingDate"]


async def test_past_booking_date_is_checked_only_when_it_changes(client, clock, dealer, product):
    booking = await create_order(
        client, dealer, [product], type="booking", bookingDate="2027-03-24"
    )
    clock.advance_time(days=3)
    booking = await update_record(client, "/orders", booking)
    body = booking | {"bookingDate": "2027-03-25"}
    response = await client.put(f"/orders/{booking['id']}", json=body)
    assert list(get_field_errors(response)) == ["bookingDate"]


async def test_booking_changed_to_an_order_loses_its_date(client, order):
    booking = await update_record(
        client, "/orders", order, type="booking", bookingDate="2027-04-01"
    )
    assert (await update_record(client, "/orders", booking, type="order"))["bookingDate"] is None


async def test_edit_keeps_the_terms_of_existing_lines(client, product, order):
    changes = {"name": "Renamed", "unitPrice": "500", "taxRatePct": "5", "active": False}
    await update_record(client, "/products", product, **changes)
    new_product = await create_product(client, name="Bell", unitPrice="10")
    lines = [{"productId": new_product["id"], "qty": 1}, {"productId": product["id"], "qty": 3}]
    updated_order = await update_record(client, "/orders", order, lines=lines)
    assert [(line["productName"], line["lineTotal"]) for line in updated_order["lines"]] == [
        ("Bell", "11.80"),
        ("Aero Helmet M", "354.00"),
    ]
    assert updated_order["total"] == "365.80"


async def test_edit_logs_old_and_new_values(client, product, order):
    await update_record(client, "/orders", order, lines=[{"productId": product["id"], "qty": 1}])
    [event] = await list_items(client, "/activity", kind="record_updated")
    assert event["fieldChanges"] == [
        {"field": "total", "oldValue": "236.00", "newValue": "118.00"},
        {"field": "lines", "oldValue": "2 × Aero Helmet M", "newValue": "1 × Aero Helmet M"},
    ]


async def test_order_cannot_move_to_a_suspended_dealer(client, order):
    suspended_dealer = await create_dealer(client, status="suspended")
    customer = await create_customer(client, suspended_dealer)
    body = order | {"dealerId": suspended_dealer["id"], "customerId": customer["id"]}
    response = await client.put(f"/orders/{order['id']}", json=body)
    assert read_json(response, 422)["code"] == "dealer_suspended"


async def test_confirmed_order_cannot_be_edited(client, order):
    confirmed_order = await transition_order(client, order, "confirmed")
    response = await client.put(f"/orders/{order['id']}", json=confirmed_order)
    assert read_json(response, 422)["code"] == "order_not_pending"


async def test_stale_edit_conflicts(client, order):
    await update_record(client, "/orders", order)
    response = await client.put(f"/orders/{order['id']}", json=order)
    assert read_json(response, 409)["code"] == "edit_conflict"


@pytest.mark.usefixtures("inventory_item")
async def test_preview_returns_totals_and_stock(client, order_body):
    preview = read_json(await client.post("/orders/preview", json=order_body))
    assert get_totals(preview) == ("200.00", "36.00", "236.00")
    assert [(line["lineTotal"], line["qtyOnHand"]) for line in preview["lines"]] == [("236.00", 5)]


async def test_preview_saves_nothing(client, order_body):
    read_json(await client.post("/orders/preview", json=order_body))
    assert await list_items(client, "/orders") == []


async def test_preview_of_an_edit_keeps_the_line_price(client, product, order, order_body):
    await update_record(client, "/products", product, unitPrice="500")
    response = await client.post("/orders/preview", json=order_body | {"orderId": order["id"]})
    assert read_json(response)["total"] == "236.00"


async def test_preview_without_lines_returns_the_credit_warning(client, dealer):
    await create_invoice(client, dealer, "10000.01")
    response = await client.post("/orders/preview", json={"dealerId": dealer["id"], "lines": []})
    preview = read_json(response)
    assert (preview["overCreditLimit"], preview["overCreditLimitBy"]) == (True, "0.01")


@pytest.mark.parametrize("field", ["dealerId", "orderId"])
async def test_preview_with_an_unknown_reference_is_a_field_error(client, order_body, field):
    response = await client.post("/orders/preview", json=order_body | {field: str(uuid4())})
    assert list(get_field_errors(response)) == [field]
