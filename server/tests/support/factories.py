"""Creates records through the API. Keyword arguments override fields by their API names."""

import itertools

from tests.support.responses import get_json, read_json

_sequence = itertools.count(1)


async def _post_record(client, path, body):
    return read_json(await client.post(path, json=body), 201)


async def get_current_date(client):
    return (await get_json(client, "/me"))["business"]["currentDate"]


def build_dealer_body(**overrides):
    number = next(_sequence)
    return {
        "code": f"DLR{number:04}",
        "name": f"Dealer {number:04}",
        "phone": "0113 496 0000",
        "email": f"dealer{number}@example.com",
        "city": "Leeds",
        "region": "North",
        "creditLimit": "10000.00",
    } | overrides


async def create_dealer(client, **overrides):
    return await _post_record(client, "/dealers", build_dealer_body(**overrides))


async def update_record(client, path, record, **changes):
    response = await client.put(f"{path}/{record['id']}", json=record | changes)
    return read_json(response)


async def create_brand(client, **overrides):
    return await _post_record(
        client, "/brands", {"name": f"Brand {next(_sequence):04}"} | overrides
    )


async def create_product(client, **overrides):
    number = next(_sequence)
    body = {
        "sku": f"SKU-{number:04}",
        "name": f"Product {number:04}",
        "brandId": overrides.get("brandId") or (await create_brand(client))["id"],
        "category": "Helmets",
        "unitPrice": "100.00",
        "taxRatePct": "18.00",
    }
    return await _post_record(client, "/products", body | overrides)


async def create_inventory_item(client, dealer, product, **overrides):
    body = {"dealerId": dealer["id"], "productId": product["id"], "qtyOnHand": 5, "reorderLevel": 2}
    return await _post_record(client, "/inventory", body | overrides)


async def create_customer(client, dealer, **overrides):
    number = next(_sequence)
    body = {
        "dealerId": dealer["id"],
        "name": f"Customer {number:04}",
        "phone": f"07700 9{number:05}",
    }
    return await _post_record(client, "/customers", body | overrides)


async def create_order(client, dealer, products, qty=1, **overrides):
    """Create a pending order with one line of `qty` for each of `products`."""
    body = {
        "dealerId": dealer["id"],
        "customerId": overrides.get("customerId") or (await create_customer(client, dealer))["id"],
        "type": "order",
        "lines": [{"productId": product["id"], "qty": qty} for product in products],
    }
    return await _post_record(client, "/orders", body | overrides)


async def transition_order(client, order, status, **fields):
    body = {"status": status, **fields}
    return read_json(await client.post(f"/orders/{order['id']}/transition", json=body))


async def fulfil_order(client, order, **fields):
    await transition_order(client, order, "confirmed")
    return await transition_order(client, order, "fulfilled", **fields)


async def create_sale(client, dealer, amount, **fields):
    """Fulfil an untaxed order of `amount` for a new product."""
    product = await create_product(client, unitPrice=amount, taxRatePct="0")
    await create_inventory_item(client, dealer, product, qtyOnHand=1)
    return await fulfil_order(client, await create_order(client, dealer, [product]), **fields)


async def create_invoice(client, dealer, amount="500.00", **overrides):
    """Create an issued, untaxed manual invoice, issued and due today unless overridden."""
    current_date = await get_current_date(client)
    body = {
        "dealerId": dealer["id"],
        "issueDate": current_date,
        "dueDate": current_date,
        "status": "issued",
        "lines": [{"description": "Service", "qty": 1, "unitPrice": amount, "taxRatePct": "0"}],
    }
    return await _post_record(client, "/invoices", body | overrides)


async def record_payment(client, invoice, amount, **overrides):
    """Record a payment and return the invoice."""
    body = {"amount": amount, "method": "bank_transfer", "paidOn": await get_current_date(client)}
    return await _post_record(client, f"/invoices/{invoice['id']}/payments", body | overrides)


async def adjust_stock(client, item, delta):
    body = {"delta": delta, "reason": "correction"}
    return read_json(await client.post(f"/inventory/{item['id']}/adjust", json=body))
