"""The records that the workload writes to. They are few, so that clients contend for locks."""

from dataclasses import dataclass

from faults.client import Json, RetryingClient
from faults.ledger import Ledger
from tests.support.factories import build_dealer_body

DEALER_COUNT = 5
PRODUCT_COUNT = 12
# Low enough that some fulfilments and transfers are refused.
OPENING_QUANTITY = 60


@dataclass(frozen=True)
class Network:
    current_date: str
    customers: list[Json]
    products: list[Json]
    items: list[Json]


async def create_network(client: RetryingClient, ledger: Ledger) -> Network:
    async def create_record(path: str, **body: object) -> Json:
        return await client.fetch_json("POST", path, body)

    brand = await create_record("/brands", name="Brand")
    products = [
        await create_record(
            "/products",
            sku=f"SKU-{index}",
            name=f"Product {index}",
            brandId=brand["id"],
            category="Parts",
            unitPrice=f"{10 + index * 7}.95",
            taxRatePct="8.25",
        )
        for index in range(PRODUCT_COUNT)
    ]
    customers, items = [], []
    for _ in range(DEALER_COUNT):
        dealer = await create_record("/dealers", **build_dealer_body())
        customer = await create_record(
            "/customers", dealerId=dealer["id"], name=dealer["code"], phone="0113 496 0000"
        )
        ledger.record_write("new customer", customer["name"])
        customers.append(customer)
        # The first dealer stocks half of the products, so that transfers to it create items.
        items += [
            await create_record(
                "/inventory",
                dealerId=dealer["id"],
                productId=product["id"],
                qtyOnHand=OPENING_QUANTITY,
                reorderLevel=5,
            )
            for product in (products if len(customers) > 1 else products[::2])
        ]
    profile = await client.fetch_json("GET", "/me")
    return Network(profile["business"]["currentDate"], customers, products, items)
