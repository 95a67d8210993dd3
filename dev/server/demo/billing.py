from decimal import Decimal
from functools import partial
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, select

from demo.simulation import Simulation
from spokeline.billing.invoice_service import create_invoice, void_invoice
from spokeline.billing.payment_schemas import DealerPaymentCreate, PaymentCreate
from spokeline.billing.payment_service import (
    record_dealer_payment,
    record_invoice_payment,
    reverse_payment,
)
from spokeline.billing.schemas import InvoiceCreate, InvoiceLineCreate
from spokeline.core.database import Transaction
from spokeline.core.money import round_money
from spokeline.metrics.balances import INVOICE_BALANCE
from spokeline.models.billing import Invoice, Payment, PaymentMethod

_METHOD_WEIGHTS: dict[PaymentMethod, int] = {
    "bank_transfer": 15,
    "cheque": 3,
    "cash": 1,
    "other": 1,
}
_REFERENCE_PREFIXES = {"bank_transfer": "TRX", "cheque": "CHQ", "other": "CARD"}

_SELECT_ORDER_INVOICE = select(Invoice.id, INVOICE_BALANCE.label("balance")).where(
    Invoice.order_id == bindparam("order_id")
)


def _build_payment(
    simulation: Simulation, amount: Decimal, method: PaymentMethod | None = None
) -> PaymentCreate:
    random = simulation.random
    method = method or random.choices(list(_METHOD_WEIGHTS), list(_METHOD_WEIGHTS.values()))[0]
    prefix = _REFERENCE_PREFIXES.get(method)
    return PaymentCreate(
        amount=amount,
        method=method,
        reference=prefix and f"{prefix}-{random.randrange(10_000, 100_000)}",
        paid_on=simulation.get_date(simulation.current_day),
    )


async def _pay_order(
    simulation: Simulation, order_id: UUID, balance_fraction: Decimal, transaction: Transaction
) -> None:
    invoice = await transaction.fetch_row(_SELECT_ORDER_INVOICE, {"order_id": order_id})
    payment = _build_payment(simulation, round_money(invoice.balance * balance_fraction))
    await record_invoice_payment(transaction, invoice.id, payment)


def schedule_order_payments(simulation: Simulation, order_id: UUID) -> None:
    """Schedule the payment of an order fulfilled on the current day; a few pay half first."""
    random, day = simulation.random, simulation.current_day
    pay_order = partial(_pay_order, simulation, order_id)
    if random.random() < 0.12:
        simulation.schedule_action(day + random.randint(1, 6), partial(pay_order, Decimal("0.5")))
    simulation.schedule_action(day + random.randint(8, 34), partial(pay_order, Decimal(1)))


async def _create_manual_invoice(
    simulation: Simulation,
    dealer_code: str,
    prices: dict[str, int],
    transaction: Transaction,
    status: Literal["draft", "issued"] = "issued",
) -> UUID:
    invoice = InvoiceCreate(
        dealer_id=simulation.dealers[dealer_code].id,
        issue_date=transaction.today,
        due_date=simulation.get_date(simulation.current_day + 30),
        status=status,
        lines=[
            InvoiceLineCreate(
                description=description, qty=1, unit_price=Decimal(price), tax_rate_pct=Decimal(18)
            )
            for description, price in prices.items()
        ],
    )
    return await create_invoice(transaction, invoice)


async def _create_voided_invoice(simulation: Simulation, transaction: Transaction) -> None:
    prices = {"Showroom signage": 780}
    invoice_id = await _create_manual_invoice(simulation, "EST01", prices, transaction)
    action = partial(void_invoice, invoice_id=invoice_id, reason="Billed to the wrong dealer")
    simulation.schedule_action(simulation.current_day + 2, action)


async def _create_reversed_payment(simulation: Simulation, transaction: Transaction) -> None:
    prices = {"Workshop tool kit": 1200, "E-bike diagnostics licence": 300}
    invoice_id = await _create_manual_invoice(simulation, "HRB01", prices, transaction)
    payment = _build_payment(simulation, Decimal(1770), "cheque")
    receipt_id = await record_invoice_payment(transaction, invoice_id, payment)
    stored = await transaction.fetch_row(select(Payment.id).where(Payment.receipt_id == receipt_id))
    action = partial(reverse_payment, payment_id=stored.id, reason="Cheque returned by the bank")
    simulation.schedule_action(simulation.current_day + 5, action)


async def _create_split_payment(simulation: Simulation, transaction: Transaction) -> None:
    invoice_ids = [
        await _create_manual_invoice(simulation, "RVR01", prices, transaction)
        for prices in (
            {"Mechanic training, two days": 650},
            {"Display stands": 900, "Delivery": 60},
            {"Share of the regional advertising campaign": 1400},
        )
    ]

    async def pay_invoices(transaction: Transaction) -> None:
        fields = vars(_build_payment(simulation, Decimal(2500), "bank_transfer"))
        payment = DealerPaymentCreate(**fields, invoice_ids=invoice_ids)
        await record_dealer_payment(transaction, simulation.dealers["RVR01"].id, payment)

    simulation.schedule_action(-2, pay_invoices)


def schedule_manual_invoices(simulation: Simulation) -> None:
    simulation.schedule_action(-21, partial(_create_split_payment, simulation))
    simulation.schedule_action(-13, partial(_create_voided_invoice, simulation))
    simulation.schedule_action(-9, partial(_create_reversed_payment, simulation))
    prices = {"Trade show stand": 1250, "Printed catalogues": 180}
    create_draft = partial(_create_manual_invoice, simulation, "SMT02", prices, status="draft")
    simulation.schedule_action(-1, create_draft)
