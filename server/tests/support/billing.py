"""Billing requests. A `post_` function returns the response, whatever its status."""

from tests.support.responses import get_json, read_json

CURRENT_DATE = "2027-03-24"


def build_payment_body(amount, **overrides):
    return {"amount": amount, "method": "cheque", "paidOn": CURRENT_DATE} | overrides


def post_payment(client, invoice, amount, *, headers=None, **overrides):
    body = build_payment_body(amount, **overrides)
    return client.post(f"/invoices/{invoice['id']}/payments", json=body, headers=headers)


def post_dealer_payment(client, dealer, amount, **overrides):
    body = build_payment_body(amount, **overrides)
    return client.post(f"/dealers/{dealer['id']}/payments", json=body)


def post_reversal(client, payment):
    return client.post(f"/payments/{payment['id']}/reverse", json={"reason": "Cheque bounced"})


def post_issue(client, invoice, **fields):
    return client.post(f"/invoices/{invoice['id']}/issue", json=fields or None)


def post_void(client, invoice):
    return client.post(f"/invoices/{invoice['id']}/void", json={"reason": "Raised twice"})


async def get_invoice(client, invoice):
    return await get_json(client, f"/invoices/{invoice['id']}")


async def reverse_payment(client, payment):
    return read_json(await post_reversal(client, payment))


async def void_invoice(client, invoice):
    return read_json(await post_void(client, invoice))
