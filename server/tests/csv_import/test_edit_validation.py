import pytest

from tests.support.factories import (
    create_customer,
    create_dealer,
    create_inventory_item,
    create_product,
)
from tests.support.imports import get_counts, get_row_errors, import_file, preview_file
from tests.support.responses import list_values

KEY_CELLS = {
    "dealers": {"code": "NRT01"},
    "products": {"sku": "A1"},
    "inventory": {"dealerCode": "NRT01", "sku": "A1"},
    "customers": {"dealerCode": "NRT01", "phone": "07700 900123"},
}


@pytest.fixture(autouse=True)
async def _create_records(client):
    dealer = await create_dealer(client, code="NRT01", region="North")
    await create_inventory_item(client, dealer, await create_product(client, sku="A1"))
    await create_customer(client, dealer, phone="07700 900123")


def format_edit(resource, field, cell):
    cells = KEY_CELLS[resource] | {field: cell}
    return f"{','.join(cells)}\n{','.join(cells.values())}\n"


@pytest.mark.parametrize(
    ("resource", "field", "cell"),
    [
        ("dealers", "email", "no-address"),
        ("dealers", "phone", "none"),
        ("dealers", "creditLimit", "-1"),
        ("products", "name", "n" * 201),
        ("products", "unitPrice", "1.2345"),
        ("products", "taxRatePct", "101"),
        ("inventory", "qtyOnHand", "-1"),
        ("inventory", "reorderLevel", "1000001"),
        ("customers", "email", "no-address"),
    ],
)
async def test_changed_value_that_a_form_refuses_is_a_row_error(client, resource, field, cell):
    result = await preview_file(client, resource, format_edit(resource, field, cell))
    assert list(get_row_errors(result)) == [(2, field)]


async def test_changed_value_is_normalized_as_in_a_form(client):
    await import_file(client, "customers", format_edit("customers", "email", "ana@EXAMPLE.org"))
    assert await list_values(client, "/customers", "email") == ["ana@example.org"]


async def test_region_in_another_case_is_no_change(client):
    result = await import_file(client, "dealers", format_edit("dealers", "region", "NORTH"))
    assert get_counts(result) == (0, 0, 1, 0)
