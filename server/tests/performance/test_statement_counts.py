"""The number of SQL statements of a request does not depend on the number of its rows."""

import re
from contextlib import contextmanager

import pytest
from sqlalchemy import event

from spokeline.main import build_api
from tests.support.factories import (
    adjust_stock,
    create_customer,
    create_dealer,
    create_inventory_item,
    create_invoice,
    create_order,
    create_product,
    create_sale,
    fulfil_order,
    get_current_date,
    record_payment,
    transition_order,
)
from tests.support.imports import post_import
from tests.support.responses import read_json

SMALL_ROW_COUNT = 1
LARGE_ROW_COUNT = 4
NOTIFICATION = {"title": "Prices", "body": "New prices apply.", "audience": "all"}
GET_OPERATIONS = {
    path: item["get"] for path, item in build_api().openapi()["paths"].items() if "get" in item
}


class StatementCounter:
    def __init__(self, database):
        self._engine = database.engine.sync_engine
        self.counts = {}

    @contextmanager
    def count_statements(self, name):
        self.counts[name] = 0

        def increment_count(*_):
            self.counts[name] += 1

        event.listen(self._engine, "before_cursor_execute", increment_count)
        try:
            yield
        finally:
            event.remove(self._engine, "before_cursor_execute", increment_count)
        assert self.counts[name] > 0, name

    async def send_request(self, name, request):
        with self.count_statements(name):
            response = await request
        assert response.is_success, (name, response.text)
        return response


async def create_stocked_products(client, dealer, row_count):
    products = [await create_product(client) for _ in range(row_count)]
    for product in products:
        await create_inventory_item(client, dealer, product, qtyOnHand=50)
    return products


async def create_records(client, row_count):
    """Add `row_count` rows to each list, and return ids of records with that many child rows."""
    for _ in range(row_count):
        dealer = await create_dealer(client)
        notification = read_json(await client.post("/notifications", json=NOTIFICATION), 201)
    products = await create_stocked_products(client, dealer, row_count)
    order = await fulfil_order(client, await create_order(client, dealer, products))
    item = await create_inventory_item(client, dealer, await create_product(client))
    for _ in range(row_count):
        await create_sale(client, dealer, "10.00")
        await adjust_stock(client, item, -1)
        invoice = await record_payment(client, {"id": order["invoiceId"]}, "1.00")
    return {
        "dealer_id": dealer["id"],
        "brand_id": products[0]["brandId"],
        "product_id": products[0]["id"],
        "item_id": item["id"],
        "customer_id": order["customerId"],
        "order_id": order["id"],
        "invoice_id": invoice["id"],
        "payment_id": invoice["payments"][0]["id"],
        "notification_id": notification["id"],
    }


async def count_read_statements(client, database, row_count):
    ids = await create_records(client, row_count)
    counter = StatementCounter(database)
    for path, operation in GET_OPERATIONS.items():
        names = {parameter["name"] for parameter in operation.get("parameters", ())}
        for query in ("", "q=0", "format=csv", f"dealerId={ids['dealer_id']}"):
            if not query or query.partition("=")[0] in names:
                name = f"{path}?{re.sub('=.*', '', query)}"
                await counter.send_request(name, client.get(f"{path.format(**ids)}?{query}"))
    return counter.counts


async def count_order_statements(client, database, row_count):
    dealer = await create_dealer(client)
    products = await create_stocked_products(client, dealer, row_count)
    body = {
        "dealerId": dealer["id"],
        "customerId": (await create_customer(client, dealer))["id"],
        "type": "order",
        "lines": [{"productId": item["id"], "qty": 1, "unitPrice": "7.00"} for item in products],
    }
    counter = StatementCounter(database)
    await counter.send_request("preview", client.post("/orders/preview", json=body))
    order = (await counter.send_request("create", client.post("/orders", json=body))).json()
    await counter.send_request("update", client.put(f"/orders/{order['id']}", json=order))
    for status in ("confirmed", "fulfilled"):
        with counter.count_statements(status):
            await transition_order(client, order, status)
    return counter.counts


async def count_billing_statements(client, database, row_count):
    dealer = await create_dealer(client)
    lines = [{"description": "Service", "qty": 1, "unitPrice": "1.00", "taxRatePct": "0"}]
    counter = StatementCounter(database)
    for _ in range(row_count):
        with counter.count_statements("create"):
            draft = await create_invoice(client, dealer, status="draft", lines=lines * row_count)
        url = f"/invoices/{draft['id']}"
        await counter.send_request("update", client.put(url, json=draft))
        await counter.send_request("issue", client.post(f"{url}/issue"))

    paid_on = await get_current_date(client)
    payment = {"amount": f"{row_count * row_count}.00", "method": "cash", "paidOn": paid_on}
    payments_url = f"/dealers/{dealer['id']}/payments"
    await counter.send_request("preview", client.post(f"{payments_url}/preview", json=payment))
    receipt = (await counter.send_request("pay", client.post(payments_url, json=payment))).json()
    assert len(receipt["payments"]) == row_count
    reversal_url = f"/payments/{receipt['payments'][0]['id']}/reverse"
    await counter.send_request("reverse", client.post(reversal_url, json={"reason": "Bounced"}))
    await counter.send_request("void", client.post(f"{url}/void", json={"reason": "Duplicate"}))
    return counter.counts


async def count_bulk_write_statements(client, database, row_count):
    """An import's statements grow only by its batches of BATCH_SIZE rows."""
    dealers = [await create_dealer(client) for _ in range(row_count)]
    product = await create_product(client)
    files = {
        "customers": ("dealerCode,name,phone", "{code},Ada,0113 496"),
        "inventory": ("dealerCode,sku,qtyOnHand,reorderLevel", f"{{code}},{product['sku']},5,1"),
        "invoices": (
            "dealerCode,externalNumber,issueDate,dueDate,amount",
            "{code},OLD-1,2027-01-01,2027-01-31,5.00",
        ),
        "products": (
            "sku,name,brand,category,unitPrice,taxRatePct",
            "{code},Bell,{code},Parts,1,0",
        ),
        "dealers": (
            "code,name,phone,email,city,region,creditLimit",
            "X{code},Cycles,0113 496,{code}@example.org,Leeds,North,1",
        ),
    }
    counter = StatementCounter(database)
    await counter.send_request("notify", client.post("/notifications", json=NOTIFICATION))
    for resource, (header, row) in files.items():
        content = "\n".join([header, *(row.format(**dealer) for dealer in dealers)])
        await counter.send_request(resource, post_import(client, resource, content))
    return counter.counts


@pytest.mark.parametrize(
    "count_statements",
    [
        count_read_statements,
        count_order_statements,
        count_billing_statements,
        count_bulk_write_statements,
    ],
)
async def test_more_rows_need_no_more_statements(client, database, count_statements):
    expected_counts = await count_statements(client, database, SMALL_ROW_COUNT)
    assert await count_statements(client, database, LARGE_ROW_COUNT) == expected_counts
