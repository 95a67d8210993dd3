import pytest

from tests.support.factories import (
    create_customer,
    create_inventory_item,
    create_order,
    create_product,
)


@pytest.fixture
async def product(client):
    """100.00 at 18% tax."""
    return await create_product(client, name="Aero Helmet M")


@pytest.fixture
async def inventory_item(client, dealer, product):
    return await create_inventory_item(client, dealer, product, qtyOnHand=5)


@pytest.fixture
async def customer(client, dealer):
    return await create_customer(client, dealer, name="Zoë Müller")


@pytest.fixture
async def order(client, dealer, product, customer):
    return await create_order(client, dealer, [product], qty=2, customerId=customer["id"])


@pytest.fixture
def order_body(dealer, product, customer):
    return {
        "dealerId": dealer["id"],
        "customerId": customer["id"],
        "type": "order",
        "lines": [{"productId": product["id"], "qty": 2}],
    }
