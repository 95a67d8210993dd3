import pytest

from tests.support.billing import post_void
from tests.support.factories import (
    create_customer,
    create_dealer,
    create_invoice,
    create_order,
    create_product,
    create_sale,
)
from tests.support.responses import get_json


async def search_values(client, query, group, field="id"):
    return [item[field] for item in (await get_json(client, "/search", q=query))[group]]


@pytest.mark.parametrize("query", ["", "  ", "%", "___"])
async def test_blank_or_wildcard_query_matches_nothing(client, dealer, query):
    await create_sale(client, dealer, "10.00")
    expected_groups = ["dealers", "products", "customers", "orders", "invoices"]
    assert await get_json(client, "/search", q=query) == {group: [] for group in expected_groups}


async def test_names_match_in_every_group_without_regard_to_accents(client):
    dealer = await create_dealer(client, name="Québec Vélo")
    product = await create_product(client, name="Vélo pump")
    customer = await create_customer(client, dealer, name="Ana Veloso")
    for group, record in {"dealers": dealer, "products": product, "customers": customer}.items():
        assert await search_values(client, "VELO", group) == [record["id"]]


@pytest.mark.parametrize("query", ["07700900123", "0770 090 0123", "900-123"])
async def test_phone_matches_with_any_spacing(client, dealer, query):
    customer = await create_customer(client, dealer, phone="(07700) 900 123")
    assert await search_values(client, query, "customers") == [customer["id"]]


async def test_order_matches_by_number(client, dealer):
    products = [await create_product(client)]
    await create_order(client, dealer, products)
    order = await create_order(client, dealer, products)
    assert await search_values(client, order["number"].lower(), "orders") == [order["id"]]


async def test_invoice_matches_by_one_digit_of_its_number(client, dealer):
    order = await create_sale(client, dealer, "10.00")
    assert await search_values(client, "1", "invoices") == [order["invoiceId"]]


async def test_group_holds_five_matches_with_exact_code_and_prefix_first(client):
    for name in ("Old North A", "Old North B", "Old North C", "Old North D", "Northgate"):
        await create_dealer(client, name=name)
    await create_dealer(client, name="Zed", code="NORTH")
    expected_names = ["Zed", "Northgate", "Old North A", "Old North B", "Old North C"]
    assert await search_values(client, "north", "dealers", "name") == expected_names


async def test_matched_void_invoice_has_no_balance(client, dealer):
    invoice = await create_invoice(client, dealer, "500.00")
    await post_void(client, invoice)

    assert await search_values(client, invoice["number"], "invoices", "balance") == ["0.00"]
