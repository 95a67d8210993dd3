from tests.support.factories import (
    create_brand,
    create_dealer,
    create_inventory_item,
    create_invoice,
    create_order,
    create_product,
    update_record,
)
from tests.support.imports import get_counts, get_row_errors, import_file, preview_file
from tests.support.responses import list_items, list_values

DEALER_DEFAULTS = {"city": "York", "region": "North", "creditLimit": "0"}
INVOICE_HEADER = "Dealer code,Invoice number,Issue date,Due date,Amount\n"


async def test_imported_dealer_has_no_password(client):
    content = "Code,Name,Contact phone,Contact email,Status\nnrt01,A,123,a@example.com,Suspended\n"

    await import_file(client, "dealers", content, defaultValues=DEALER_DEFAULTS)

    [dealer] = await list_items(client, "/dealers")
    assert (dealer["code"], dealer["status"], dealer["hasPassword"]) == (
        "NRT01",
        "suspended",
        False,
    )


async def test_duplicate_emails_are_row_errors_and_the_other_rows_import(client, dealer):
    emails = ["a@example.com", "A@example.com", dealer["email"].upper(), "admin@example.com"]
    content = "code,name,phone,email\n" + "".join(
        f"NEW{index},A,123,{email}\n" for index, email in enumerate(emails)
    )

    result = await import_file(
        client, "dealers", content, defaultValues=DEALER_DEFAULTS, skipInvalidRows=True
    )

    assert get_counts(result) == (1, 0, 0, 3)
    assert get_row_errors(result) == {
        (3, "email"): "Row 2 already uses this email.",
        (4, "email"): "Another account already uses this email.",
        (5, "email"): "Another account already uses this email.",
    }


async def test_inactive_brand_is_refused_only_when_it_is_set_or_changed(client):
    brand = await create_brand(client, name="Retired")
    await create_product(client, sku="A1", brandId=brand["id"])
    await create_product(client, sku="B2")
    await update_record(client, "/brands", brand, active=False)

    content = "sku,brand,price\nA1,retired,1\nB2,Retired,1\n"
    result = await import_file(client, "products", content, skipInvalidRows=True)

    assert get_counts(result) == (0, 1, 0, 1)
    assert get_row_errors(result) == {(3, "brand"): "Choose an active brand."}


async def test_changing_a_product_to_a_new_brand_creates_the_brand(client):
    await create_product(client, sku="A1")

    await import_file(client, "products", "sku,brand\nA1,Giant\n")

    assert await list_values(client, "/products", "brandName") == ["Giant"]


async def test_changed_brand_is_recorded_by_its_stored_name(client):
    old_brand = await create_brand(client, name="Velora")
    await create_brand(client, name="Apex")
    for sku in ("A1", "B2"):
        await create_product(client, sku=sku, brandId=old_brand["id"])

    await import_file(client, "products", "sku,brand\nA1,APEX\nB2,Giant\n")

    assert await list_values(client, "/activity", "fieldChanges", kind="record_updated") == [
        [{"field": "brand", "oldValue": "Velora", "newValue": name}] for name in ("Giant", "Apex")
    ]


async def test_stock_rows_of_one_batch_change_only_their_own_values(client, dealer):
    for sku in ("A1", "B2"):
        product = await create_product(client, sku=sku, name=sku)
        await create_inventory_item(client, dealer, product, qtyOnHand=10, reorderLevel=2)
    default_values = {"dealerCode": dealer["code"]}

    content = "sku,qty,reorderLevel\nA1,7,\nB2,,5\n"
    await import_file(client, "inventory", content, defaultValues=default_values)

    items = await list_items(client, "/inventory")
    assert [(item["qtyOnHand"], item["reorderLevel"]) for item in items] == [(7, 2), (10, 5)]


async def test_stock_differences_become_movements(client, dealer):
    await create_product(client, sku="A1")
    default_values = {"dealerCode": dealer["code"], "reorderLevel": 2}

    for content in ("sku,qty\nA1,10\n", "sku,qty,reorderLevel\nA1,0,4\n"):
        await import_file(client, "inventory", content, defaultValues=default_values)

    [item] = await list_items(client, "/inventory")
    movements = await list_items(client, f"/inventory/{item['id']}/movements")
    assert (item["qtyOnHand"], item["reorderLevel"]) == (0, 4)
    assert [(movement["reason"], movement["delta"]) for movement in movements] == [
        ("correction", -10),
        ("restock", 10),
    ]


async def test_unknown_dealer_and_sku_are_row_errors(client):
    content = "dealerCode,sku,qtyOnHand,reorderLevel\nNONE,NONE,1,1\n"

    assert get_row_errors(await preview_file(client, "inventory", content)) == {
        (2, "dealerCode"): "No dealer has this code.",
        (2, "sku"): "No product has this SKU.",
    }


async def test_stock_row_cannot_move_its_id_to_another_dealer(client, dealer):
    item = await create_inventory_item(client, dealer, await create_product(client))
    await create_dealer(client, code="STH01")

    preview = await preview_file(client, "inventory", f"id,dealerCode\n{item['id']},STH01\n")

    assert "another dealer or product" in get_row_errors(preview)[2, None]


async def test_customer_with_orders_cannot_move_to_another_dealer(client, dealer):
    order = await create_order(client, dealer, [await create_product(client)])
    await create_dealer(client, code="STH01")

    content = f"id,dealerCode\n{order['customerId']},STH01\n"

    assert list(get_row_errors(await preview_file(client, "customers", content))) == [
        (2, "dealerCode")
    ]


async def test_opening_invoice_adds_to_the_balance_and_is_not_a_sale(client, dealer):
    content = f"{INVOICE_HEADER}{dealer['code']},0042,1 Mar 2027,31/03/2027,$250\n"

    await import_file(client, "invoices", content)

    [updated_dealer] = await list_items(client, "/dealers")
    assert (updated_dealer["unpaidBalance"], updated_dealer["monthSales"]) == ("250.00", "0.00")


async def test_opening_invoice_stays_outside_the_number_sequence(client, dealer):
    content = f"{INVOICE_HEADER}{dealer['code']},0042,1 Mar 2027,31/03/2027,$250\n"

    await import_file(client, "invoices", content)

    assert await list_values(client, "/invoices", "externalNumber") == ["0042"]
    assert (await create_invoice(client, dealer))["number"] == "INV-000001"


async def test_changed_invoice_is_a_row_error(client, dealer):
    content = f"{INVOICE_HEADER}{dealer['code']},A,2027-01-01,2027-02-01,250\n"
    await import_file(client, "invoices", content)

    preview = await preview_file(client, "invoices", content.replace(",250", ",300"))

    assert "already imported with amount 250.00" in get_row_errors(preview)[2, "amount"]


async def test_future_and_ambiguous_invoice_dates_are_row_errors(client, dealer):
    content = (
        f"{INVOICE_HEADER}{dealer['code']},A,2027-03-25,2027-04-25,1\n"
        f"{dealer['code']},B,2027-01-01,03/04/2027,1\n"
    )

    errors = get_row_errors(await preview_file(client, "invoices", content))

    assert errors[2, "issueDate"] == "The issue date must be today or earlier."
    assert "could be 3 April 2027 or 4 March 2027" in errors[3, "dueDate"]
