"""Creates one record of each kind, in each state that a route needs."""

from types import SimpleNamespace

from tests.support import factories
from tests.support.notifications import create_notification
from tests.support.responses import get_json


async def create_sample_records(client):
    dealer = await factories.create_dealer(client, name="Québec Vélo", salesTargetMonthly="900.00")
    product = await factories.create_product(client)
    item = await factories.create_inventory_item(client, dealer, product, qtyOnHand=50)
    customer = await factories.create_customer(client, dealer)

    async def create_order():
        return await factories.create_order(client, dealer, [product], customerId=customer["id"])

    sale = await factories.fulfil_order(client, await create_order())
    paid_invoice = await factories.record_payment(client, {"id": sale["invoiceId"]}, "18.00")
    return SimpleNamespace(
        dealer=dealer,
        other_dealer=await factories.create_dealer(client, region="South"),
        brand=await factories.create_brand(client),
        product=product,
        unstocked_product=await factories.create_product(client, brandId=product["brandId"]),
        item=await get_json(client, f"/inventory/{item['id']}"),
        customer=customer,
        pending_order=await create_order(),
        confirmed_order=await factories.transition_order(client, await create_order(), "confirmed"),
        draft_invoice=await factories.create_invoice(client, dealer, status="draft"),
        invoice=await factories.create_invoice(client, dealer),
        payment=paid_invoice["payments"][0],
        sent_notification=await create_notification(client),
        scheduled_notification=await create_notification(
            client, scheduledAt="2100-01-01T00:00:00Z"
        ),
    )
