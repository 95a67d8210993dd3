import pytest

from tests.support.factories import create_inventory_item, create_product


@pytest.fixture
async def product(client):
    return await create_product(client, name="Aero Helmet M", sku="HL-0017")


@pytest.fixture
async def item(client, dealer, product):
    return await create_inventory_item(client, dealer, product, qtyOnHand=5, reorderLevel=2)
