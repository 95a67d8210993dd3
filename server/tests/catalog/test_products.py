from uuid import uuid4

import pytest

from tests.support.factories import (
    create_brand,
    create_dealer,
    create_inventory_item,
    create_product,
    update_record,
)
from tests.support.responses import (
    get_csv_rows,
    get_field_errors,
    get_json,
    list_items,
    list_values,
    read_json,
)


@pytest.fixture
async def brand(client):
    return await create_brand(client, name="Velora")


@pytest.fixture
def product_body(brand):
    return {
        "sku": "Hl-0017",
        "name": "Aero Helmet M",
        "brandId": brand["id"],
        "category": "Helmets",
        "unitPrice": "100",
        "taxRatePct": "18",
    }


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("brandId", None, "This field is required."),
        ("brandId", str(uuid4()), "Choose an active brand."),
        ("sku", " ", "This field is required."),
        ("unitPrice", "9.999", "Use at most 2 decimals."),
        ("taxRatePct", "100.01", "Must be 100 or less."),
    ],
    ids=["no brand", "unknown brand", "blank SKU", "three decimals", "tax over 100"],
)
async def test_invalid_value_is_a_field_error(client, product_body, field, value, expected_message):
    response = await client.post("/products", json=product_body | {field: value})
    assert get_field_errors(response) == {field: expected_message}


async def test_new_product_needs_an_active_brand(client, brand, product_body):
    await update_record(client, "/brands", brand, active=False)
    response = await client.post("/products", json=product_body)
    assert get_field_errors(response) == {"brandId": "Choose an active brand."}


async def test_product_of_a_deactivated_brand_can_be_edited(client, brand, product_body):
    product = await create_product(client, **product_body)
    await update_record(client, "/brands", brand, active=False)
    updated_product = await update_record(client, "/products", product, unitPrice="90")
    assert (updated_product["unitPrice"], updated_product["brandActive"]) == ("90.00", False)


async def test_product_cannot_change_to_an_inactive_brand(client):
    product = await create_product(client)
    body = product | {"brandId": (await create_brand(client, active=False))["id"]}
    response = await client.put(f"/products/{product['id']}", json=body)
    assert get_field_errors(response) == {"brandId": "Choose an active brand."}


async def test_brand_change_is_logged_by_name(client, product_body):
    product = await create_product(client, **product_body)
    new_brand = await create_brand(client, name="Apex")
    await update_record(client, "/products", product, brandId=new_brand["id"])
    [event] = await list_items(client, "/activity", kind="record_updated")
    assert event["fieldChanges"] == [{"field": "brand", "oldValue": "Velora", "newValue": "Apex"}]


async def test_skus_keep_their_case_and_leading_zeros(client):
    for sku in ("0017", "17", "aB-1"):
        await create_product(client, sku=sku)
    assert await list_values(client, "/products", "sku") == ["0017", "17", "aB-1"]


async def test_sku_in_another_case_is_a_duplicate(client, product_body):
    await create_product(client, sku="HL-0017")
    response = await client.post("/products", json=product_body)
    assert get_field_errors(response) == {"sku": "Another product already uses this SKU."}


async def test_stale_edit_conflicts(client):
    product = await create_product(client)
    await update_record(client, "/products", product, name="Renamed")
    response = await client.put(f"/products/{product['id']}", json=product)
    assert read_json(response, 409)["code"] == "edit_conflict"


async def test_category_takes_the_spelling_in_use(client):
    await create_product(client, category="Helmets")
    await create_product(client, category="helmets ")
    assert await list_items(client, "/categories") == ["Helmets"]
    assert await list_values(client, "/products", "category", category="HELMETS") == ["Helmets"] * 2


async def test_orderable_filter_needs_an_active_product_and_brand(client, brand):
    orderable_product = await create_product(client)
    await create_product(client, active=False)
    await create_product(client, brandId=brand["id"])
    await update_record(client, "/brands", brand, active=False)
    assert await list_values(client, "/products", "id", orderable=True) == [orderable_product["id"]]


async def test_dealer_id_adds_that_dealers_stock(client, dealer):
    products = [await create_product(client), await create_product(client)]
    await create_inventory_item(client, dealer, products[0], qtyOnHand=7)
    await create_inventory_item(client, await create_dealer(client), products[1])
    assert await list_values(client, "/products", "qtyOnHand", dealerId=dealer["id"]) == [7, 0]


async def test_counts_ignore_the_active_filter(client):
    await create_product(client)
    await create_product(client, active=False)
    page = await get_json(client, "/products", active=False)
    assert len(page["items"]) == 1
    assert page["counts"] == {"all": 2, "active": 1, "inactive": 1}


async def test_export_has_the_import_columns_of_the_filtered_rows(client, product_body):
    product = await create_product(client, **product_body)
    await create_product(client)
    [row] = await get_csv_rows(client, "/products", q="hl-00")
    assert list(row.items()) == [
        ("sku", "Hl-0017"),
        ("name", "Aero Helmet M"),
        ("brand", "Velora"),
        ("category", "Helmets"),
        ("unitPrice", "100.00"),
        ("taxRatePct", "18.00"),
        ("active", "yes"),
        ("id", product["id"]),
        ("updatedAt", product["updatedAt"]),
    ]
