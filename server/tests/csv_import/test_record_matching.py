import pytest

from tests.support.factories import (
    create_customer,
    create_dealer,
    create_inventory_item,
    create_order,
    create_product,
    fulfil_order,
    update_record,
)
from tests.support.imports import format_csv, get_counts, get_row_errors, import_file, preview_file
from tests.support.responses import get_csv_rows, list_items, list_values

FILES = {
    "dealers": "code,name,phone,email,city,region,creditLimit\n"
    "new1,Cycles,0113 1,new@EXAMPLE.com,York,north ,500\n",
    "products": "sku,name,brand,category,unitPrice,taxRatePct\nB2,Nut,Trek,helmets,1.5,5\n",
    "inventory": "dealerCode,sku,qtyOnHand,reorderLevel\nnrt01,a1,7,2\n",
    "customers": "dealerCode,name,phone\nnrt01,Ana,+44 7700 900123\n",
    "invoices": "dealerCode,externalNumber,issueDate,dueDate,amount\n"
    "nrt01,old-1,31/01/2027,2 Mar 2027,99.5\n",
}


@pytest.fixture
async def dealer(client):
    return await create_dealer(client, code="NRT01")


@pytest.fixture
async def product(client):
    return await create_product(client, sku="A1")


@pytest.mark.usefixtures("dealer", "product")
@pytest.mark.parametrize("resource", FILES)
async def test_importing_twice_adds_nothing(client, resource):
    first = await import_file(client, resource, FILES[resource])
    items = await list_items(client, f"/{resource}")

    second = await import_file(client, resource, FILES[resource])

    assert (get_counts(first), get_counts(second)) == ((1, 0, 0, 0), (0, 0, 1, 0))
    assert await list_items(client, f"/{resource}") == items


@pytest.mark.usefixtures("dealer", "product")
@pytest.mark.parametrize("resource", FILES)
async def test_repeated_key_is_an_error_that_names_the_first_row(client, resource):
    content = FILES[resource] + FILES[resource].splitlines()[1].upper()

    preview = await preview_file(client, resource, content)

    assert get_counts(preview) == (1, 0, 0, 1)
    assert preview["rowErrors"][0]["message"].startswith("Row 2 is for the same")


@pytest.mark.parametrize("resource", ["dealers", "products", "inventory", "customers"])
async def test_export_then_import_changes_nothing(client, resource):
    for index, name in enumerate(["=1+1", '\'-Köln; "Räder"']):
        dealer = await create_dealer(client, name=name, phone="+44 113", status="suspended")
        product = await create_product(client, name=name, sku=f"-00{index}", active=False)
        await create_inventory_item(client, dealer, product)
        if index == 0:
            await create_customer(client, dealer, name=name, phone="+44 113")
            await create_customer(client, dealer, phone="+44 113", email="ana@example.com")
    items = await list_items(client, f"/{resource}")
    export = await client.get(f"/{resource}", params={"format": "csv"})

    result = await import_file(client, resource, export.content)

    assert get_counts(result) == (0, 0, 2, 0)
    assert await list_items(client, f"/{resource}") == items


async def test_stale_stock_export_is_an_error_that_names_the_change(client, dealer, product):
    await create_inventory_item(client, dealer, product, qtyOnHand=10)
    [row] = await get_csv_rows(client, "/inventory")
    await fulfil_order(client, await create_order(client, dealer, [product], qty=4))

    content = format_csv([row | {"reorderLevel": "3"}])
    result = await import_file(client, "inventory", content, skipInvalidRows=True)

    assert "on hand is now 6, and the file has 10" in get_row_errors(result)[2, "updatedAt"]
    assert await list_values(client, "/inventory", "qtyOnHand") == [6]


async def test_stale_dealer_export_does_not_undo_a_suspension(client, dealer):
    content = format_csv(await get_csv_rows(client, "/dealers"))
    await update_record(client, "/dealers", dealer, status="suspended")

    result = await import_file(client, "dealers", content, skipInvalidRows=True)

    assert "Status is now suspended" in get_row_errors(result)[2, "updatedAt"]
    assert await list_values(client, "/dealers", "status") == ["suspended"]


@pytest.mark.usefixtures("dealer")
async def test_edited_export_imported_twice_is_unchanged_the_second_time(client):
    [row] = await get_csv_rows(client, "/dealers")
    content = format_csv([row | {"code": "NEW99", "city": "York"}])

    results = [await import_file(client, "dealers", content) for _ in range(2)]

    assert list(map(get_counts, results)) == [(0, 1, 0, 0), (0, 0, 1, 0)]
    assert await list_values(client, "/dealers", "code") == ["NEW99"]


async def test_id_row_that_takes_the_key_of_another_record_is_an_error(client, dealer):
    await create_dealer(client, code="STH01")

    preview = await preview_file(client, "dealers", f"id,code\n{dealer['id']},sth01\n")

    assert get_row_errors(preview) == {(2, "code"): "Another dealer already has this code."}


@pytest.mark.usefixtures("dealer")
async def test_id_from_another_system_is_ignored_and_the_key_matches(client):
    result = await import_file(client, "dealers", "ID,code,city\n17,NRT01,York\n")

    assert get_counts(result) == (0, 1, 0, 0)


async def test_customer_matches_on_phone_digits(client, dealer):
    await create_customer(client, dealer, phone="07700 900123")

    await import_file(client, "customers", "dealerCode,phone,name\nNRT01,(0770) 0-900123,Ana\n")

    assert await list_values(client, "/customers", "name") == ["Ana"]


async def test_row_that_matches_several_customers_is_an_error(client, dealer):
    for _ in range(2):
        await create_customer(client, dealer, phone="0113 1")

    preview = await preview_file(client, "customers", "dealerCode,phone,name\nNRT01,01131,Ana\n")

    assert get_row_errors(preview)[2, "phone"].startswith("2 customers have this")
