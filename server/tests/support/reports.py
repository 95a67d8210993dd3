from tests.support.responses import get_json, read_json


async def list_all_items(client, path, **parameters):
    """Follow `nextCursor` to the last page."""
    page = await get_json(client, path, **parameters)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(client, path, **parameters, cursor=page["nextCursor"])
        items += page["items"]
    return items


async def get_report_totals(client, report_type, **parameters):
    return (await get_json(client, f"/reports/{report_type}", **parameters))["totals"]


async def reverse_payment(client, payment):
    path = f"/payments/{payment['id']}/reverse"
    return read_json(await client.post(path, json={"reason": "Entered by mistake"}))


async def void_invoice(client, invoice):
    path = f"/invoices/{invoice['id']}/void"
    return read_json(await client.post(path, json={"reason": "Entered by mistake"}))


async def adjust_stock(client, item, delta):
    body = {"delta": delta, "reason": "correction"}
    return read_json(await client.post(f"/inventory/{item['id']}/adjust", json=body))
