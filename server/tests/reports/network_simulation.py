"""Sends random writes to the API and keeps an independent model of their expected effects."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal

from tests.support import factories
from tests.support.responses import read_json

CENT = Decimal("0.01")
PRICES_AND_TAX_RATES = [("0.10", "5"), ("1091.50", "15"), ("19.99", "8.25")]
REASON = {"reason": "Entered by mistake"}


@dataclass(eq=False)
class ExpectedInvoice:
    id: str
    dealer_id: str
    issue_date: date
    amount: Decimal
    is_sale: bool
    is_void: bool = False
    # The date and amount of each payment that is not reversed, by payment id.
    payments: dict = field(default_factory=dict)

    def get_paid_amount(self, as_of_date=date.max):
        return sum(amount for day, amount in self.payments.values() if day <= as_of_date)

    def get_balance(self, as_of_date=date.max):
        is_counted = not self.is_void and self.issue_date <= as_of_date
        return self.amount - self.get_paid_amount(as_of_date) if is_counted else 0


class NetworkSimulation:
    def __init__(self, client, clock, generator):
        self.client, self.clock, self.generator = client, clock, generator
        self.today = date(2027, 3, 24)
        self.dealers, self.items, self.invoices = [], [], []
        # The item, date and delta of each stock movement.
        self.movements = []

    async def create_network(self):
        products = [
            await factories.create_product(self.client, unitPrice=price, taxRatePct=tax_rate)
            for price, tax_rate in PRICES_AND_TAX_RATES
        ]
        for _ in range(2):
            dealer = await factories.create_dealer(self.client)
            customer = await factories.create_customer(self.client, dealer)
            self.dealers.append(dealer | {"customerId": customer["id"]})
            for product in products:
                item = await factories.create_inventory_item(
                    self.client, dealer, product, qtyOnHand=10
                )
                self.items.append(item | {"product": product})
                self.movements.append((item, self.today, 10))

    def get_qty(self, item, as_of_date=date.max):
        return sum(
            delta
            for moved_item, day, delta in self.movements
            if moved_item["id"] == item["id"] and day <= as_of_date
        )

    async def run_random_step(self):
        weights = {
            self.advance_days: 2,
            self.place_order: 4,
            self.adjust_stock: 2,
            self.issue_invoice: 1,
        }
        if self.invoices:
            weights |= {self.record_payment: 5, self.reverse_payment: 2, self.void_invoice: 1}
        [step] = self.generator.choices(list(weights), list(weights.values()))
        await step()

    def _draw_date(self, earliest_date):
        return self.today - timedelta(self.generator.randint(0, (self.today - earliest_date).days))

    async def _post_request(self, path, body, is_allowed, success_status=200):
        response = await self.client.post(path, json=body)
        return read_json(response, success_status if is_allowed else 422)

    async def advance_days(self):
        day_count = self.generator.randint(1, 6)
        self.clock.advance_time(days=day_count)
        self.today += timedelta(day_count)

    async def place_order(self):
        dealer = self.generator.choice(self.dealers)
        stocked_items = [item for item in self.items if item["dealerId"] == dealer["id"]]
        items = self.generator.sample(stocked_items, self.generator.randint(1, 3))
        qty = self.generator.randint(1, 4)
        products = [item["product"] for item in items]
        order = await factories.create_order(
            self.client, dealer, products, qty, customerId=dealer["customerId"]
        )
        status = self.generator.choices(["confirmed", "cancelled"], [6, 1])[0]
        await factories.transition_order(self.client, order, status)
        sale_date = self._draw_date(self.today - timedelta(10))
        is_allowed = status == "confirmed" and all(self.get_qty(item) >= qty for item in items)
        body = {"status": "fulfilled", "fulfilledOn": str(sale_date)}
        order = await self._post_request(f"/orders/{order['id']}/transition", body, is_allowed)
        if is_allowed:
            self.movements += [(item, self.today, -qty) for item in items]
            line_totals = (
                qty * Decimal(product["unitPrice"]) * (1 + Decimal(product["taxRatePct"]) / 100)
                for product in products
            )
            total = sum(line_total.quantize(CENT, ROUND_HALF_UP) for line_total in line_totals)
            self.invoices.append(
                ExpectedInvoice(order["invoiceId"], dealer["id"], sale_date, total, is_sale=True)
            )

    async def adjust_stock(self):
        item = self.generator.choice(self.items)
        delta = self.generator.choice([-9, -2, 1, 12])
        is_allowed = self.get_qty(item) + delta >= 0
        body = {"delta": delta, "reason": "correction"}
        await self._post_request(f"/inventory/{item['id']}/adjust", body, is_allowed)
        if is_allowed:
            self.movements.append((item, self.today, delta))

    async def issue_invoice(self):
        dealer = self.generator.choice(self.dealers)
        amount = self.generator.randint(1, 100_000) * CENT
        day = self._draw_date(self.today - timedelta(100))
        invoice = await factories.create_invoice(
            self.client, dealer, str(amount), issueDate=str(day), dueDate=str(day)
        )
        self.invoices.append(
            ExpectedInvoice(invoice["id"], dealer["id"], day, amount, is_sale=False)
        )

    async def record_payment(self):
        invoice = self.generator.choice(self.invoices)
        balance = Decimal(invoice.get_balance())
        amounts = [balance, balance + CENT, (balance / 3).quantize(CENT)]
        amount = max(self.generator.choices(amounts, [2, 1, 3])[0], CENT)
        paid_on = self._draw_date(invoice.issue_date)
        is_allowed = amount <= balance
        body = {"amount": str(amount), "method": "cash", "paidOn": str(paid_on)}
        result = await self._post_request(f"/invoices/{invoice.id}/payments", body, is_allowed, 201)
        if is_allowed:
            newest_payment_id = max(payment["id"] for payment in result["payments"])
            invoice.payments[newest_payment_id] = (paid_on, amount)

    async def reverse_payment(self):
        invoice = self.generator.choice(self.invoices)
        if invoice.payments:
            payment_id = self.generator.choice(list(invoice.payments))
            await self._post_request(f"/payments/{payment_id}/reverse", REASON, is_allowed=True)
            del invoice.payments[payment_id]

    async def void_invoice(self):
        invoice = self.generator.choice(self.invoices)
        is_allowed = not invoice.payments and not invoice.is_void
        await self._post_request(f"/invoices/{invoice.id}/void", REASON, is_allowed)
        invoice.is_void |= is_allowed
