from uuid import uuid4

import pytest

from tests.support.factories import (
    create_customer,
    create_dealer,
    create_order,
    create_product,
    update_record,
)
from tests.support.responses import (
    get_csv_rows,
    get_field_errors,
    list_items,
    list_values,
    read_json,
)


@pytest.fixture
async def customer(client, dealer):
    return await create_customer(
        client, dealer, name="Zoë Müller", phone="+44 (113) 496-0123", email="zm7@example.org"
    )


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ("zoe mul", 1),
        ("ZM7@example", 1),
        ("4960123", 1),
        ("496 01 23", 1),
        ("+44 113", 1),
        ("(113) 496-0", 1),
        ("496 9", 0),
        ("Flat 496", 0),
        ("+", 0),
    ],
)
@pytest.mark.usefixtures("customer")
async def test_search_matches_name_email_and_phone_digits(client, query, expected_count):
    assert len(await list_items(client, "/customers", q=query)) == expected_count


async def test_dealer_filter_returns_only_that_dealers_customers(client, dealer, customer):
    await create_customer(client, await create_dealer(client))
    assert await list_items(client, "/customers", dealerId=dealer["id"]) == [customer]


async def test_customer_has_the_current_status_of_its_dealer(client, dealer, customer):
    await update_record(client, "/dealers", dealer, status="suspended")
    assert await list_values(client, "/customers", "dealerStatus") == ["suspended"]


async def test_unknown_dealer_is_a_field_error(client):
    body = {"dealerId": str(uuid4()), "name": "Mia Larsen", "phone": "0113 496 0000"}
    response = await client.post("/customers", json=body)
    assert get_field_errors(response) == {"dealerId": "Choose a dealer from the list."}


async def test_blank_email_clears_it(client, customer):
    assert (await update_record(client, "/customers", customer, email=" "))["email"] is None


async def test_omitted_email_keeps_its_value(client, customer):
    del customer["email"]
    updated_customer = await update_record(client, "/customers", customer, city="York")
    assert updated_customer["email"] == "zm7@example.org"


async def test_stale_edit_conflicts(client, customer):
    await update_record(client, "/customers", customer, city="York")
    response = await client.put(f"/customers/{customer['id']}", json=customer)
    assert read_json(response, 409)["code"] == "edit_conflict"


async def test_customer_without_orders_moves_to_another_dealer(client, customer):
    new_dealer = await create_dealer(client)
    await update_record(client, "/customers", customer, dealerId=new_dealer["id"])
    assert await list_values(client, "/customers", "dealerName") == [new_dealer["name"]]


async def test_move_is_logged_with_the_dealer_names(client, dealer, customer):
    new_dealer = await create_dealer(client)
    await update_record(client, "/customers", customer, dealerId=new_dealer["id"])
    assert await list_values(client, "/activity", "fieldChanges", kind="record_updated") == [
        [{"field": "dealer", "oldValue": dealer["name"], "newValue": new_dealer["name"]}]
    ]


async def test_customer_with_orders_cannot_move(client, dealer, customer):
    await create_order(client, dealer, [await create_product(client)], customerId=customer["id"])
    body = customer | {"dealerId": (await create_dealer(client))["id"]}
    response = await client.put(f"/customers/{customer['id']}", json=body)
    assert get_field_errors(response) == {
        "dealerId": "A customer with orders cannot move to another dealer."
    }
    assert await list_values(client, "/customers", "hasOrders") == [True]


async def test_export_has_the_import_columns(client, dealer, customer):
    [row] = await get_csv_rows(client, "/customers")
    assert list(row.items()) == [
        ("dealerCode", dealer["code"]),
        ("name", "Zoë Müller"),
        ("phone", "'+44 (113) 496-0123"),
        ("email", "zm7@example.org"),
        ("city", ""),
        ("id", customer["id"]),
        ("updatedAt", customer["updatedAt"]),
    ]
