"""One client's sequence of writes. Each write carries a unique marker or returns a unique id."""

import asyncio
from contextlib import suppress
from random import Random
from uuid import uuid4

from faults.client import Json, RetryingClient, UnexpectedResponseError
from faults.ledger import Ledger
from faults.network import Network

# Refusals that contention between clients causes. Any other response fails the run.
_EXPECTED_REFUSAL_CODES = {"insufficient_stock", "overpayment"}
_PAYMENT_AMOUNTS = ["5.00", "9.99", "150.00"]


class RefusedError(Exception):
    pass


class Workload:
    def __init__(self, client: RetryingClient, ledger: Ledger, network: Network, seed: int) -> None:
        self._client = client
        self._ledger = ledger
        self._network = network
        self._random = Random(seed)

    async def run_until(self, stop_event: asyncio.Event) -> None:
        weights = {
            self._process_order: 8,
            self._adjust_stock: 4,
            self._transfer_stock: 3,
            self._create_and_edit_customer: 2,
            self._issue_and_pay_invoice: 2,
            self._pay_and_reverse: 2,
            self._send_notification: 1,
        }
        while not stop_event.is_set():
            [run_scenario] = self._random.choices(list(weights), list(weights.values()))
            with suppress(RefusedError):
                await run_scenario(self._random.choice(self._network.customers), uuid4().hex)

    async def _send_write(
        self, kind: str, identifier: str | None, path: str, body: Json, method: str = "POST"
    ) -> Json:
        """Record the write under `identifier`, or under the response's id if that is None."""
        response = await self._client.send_with_retries(method, path, body)
        if response.status < 300:
            self._ledger.record_write(kind, identifier or response.body["id"])
            return response.body
        if response.body["code"] not in _EXPECTED_REFUSAL_CODES:
            raise UnexpectedResponseError(f"{method} {path}: {response}")
        self._ledger.refusal_counts[response.body["code"]] += 1
        raise RefusedError

    async def _send_payment(self, path: str, amount: str, marker: str) -> Json:
        paid_on = self._network.current_date
        body = {"amount": amount, "method": "cash", "reference": marker, "paidOn": paid_on}
        return await self._send_write("payment", f"{marker} {amount}", f"{path}/payments", body)

    async def _process_order(self, customer: Json, marker: str) -> None:
        products = self._random.sample(self._network.products, self._random.randint(1, 4))
        body = {
            "dealerId": customer["dealerId"],
            "customerId": customer["id"],
            "type": "order",
            "lines": [{"productId": product["id"], "qty": 1} for product in products],
        }
        order_id = (await self._send_write("new order", None, "/orders", body))["id"]
        path = f"/orders/{order_id}/transition"
        await self._send_write("confirmation", order_id, path, {"status": "confirmed"})
        if self._random.random() < 0.15:
            await self._send_write("cancellation", order_id, path, {"status": "cancelled"})
            return
        # An explicit date keeps the invoice payable on `current_date` if the run spans midnight.
        body = {"status": "fulfilled", "fulfilledOn": self._network.current_date}
        order = await self._send_write("fulfilment", order_id, path, body)
        await self._send_payment(f"/invoices/{order['invoiceId']}", "5.00", marker)

    async def _adjust_stock(self, _: Json, marker: str) -> None:
        item = self._random.choice(self._network.items)
        body = {"delta": self._random.choice([-2, 3, 8]), "reason": "correction", "note": marker}
        await self._send_write("adjustment", marker, f"/inventory/{item['id']}/adjust", body)

    async def _transfer_stock(self, customer: Json, marker: str) -> None:
        dealer_id = customer["dealerId"]
        other_items = [item for item in self._network.items if item["dealerId"] != dealer_id]
        item = self._random.choice(other_items)
        body = {"delta": -3, "reason": "transfer", "counterpartDealerId": dealer_id, "note": marker}
        await self._send_write("transfer", marker, f"/inventory/{item['id']}/adjust", body)

    async def _create_and_edit_customer(self, customer: Json, marker: str) -> None:
        body = customer | {"name": marker}
        created = await self._send_write("new customer", marker, "/customers", body)
        path = f"/customers/{created['id']}"
        await self._send_write("customer edit", marker, path, created | {"city": marker}, "PUT")

    async def _issue_and_pay_invoice(self, customer: Json, marker: str) -> None:
        body = {
            "dealerId": customer["dealerId"],
            "issueDate": self._network.current_date,
            "dueDate": self._network.current_date,
            "status": "issued",
            "lines": [{"description": marker, "qty": 3, "unitPrice": "33.33", "taxRatePct": "5"}],
        }
        invoice = await self._send_write("manual invoice", marker, "/invoices", body)
        amount = self._random.choice(_PAYMENT_AMOUNTS)
        await self._send_payment(f"/invoices/{invoice['id']}", amount, marker)

    async def _pay_and_reverse(self, customer: Json, marker: str) -> None:
        amount = self._random.choice(_PAYMENT_AMOUNTS)
        receipt = await self._send_payment(f"/dealers/{customer['dealerId']}", amount, marker)
        if self._random.random() < 0.5:
            path = f"/payments/{receipt['payments'][0]['id']}/reverse"
            await self._send_write("reversal", marker, path, {"reason": marker})

    async def _send_notification(self, _: Json, marker: str) -> None:
        body = {"title": marker, "body": "New prices apply.", "audience": "all"}
        await self._send_write("notification", marker, "/notifications", body)
