"""After a seeded random sequence of writes, every figure equals the simulation's to the cent."""

import random
from datetime import timedelta
from decimal import Decimal
from itertools import accumulate

import pytest

from spokeline.verification.service import find_differences
from tests.reports.network_simulation import NetworkSimulation
from tests.support.reports import get_report_totals
from tests.support.responses import get_json, list_all_items

STEP_COUNT = 80


def sum_sales(invoices, from_date, to_date):
    """Voiding the invoice of an order leaves the sale."""
    sales = (invoice for invoice in invoices if invoice.is_sale)
    return sum(sale.amount for sale in sales if from_date <= sale.issue_date <= to_date)


def sum_balances(invoices, as_of_date):
    return sum(invoice.get_balance(as_of_date) for invoice in invoices)


async def assert_records_agree(client, simulation):
    items = await list_all_items(client, "/inventory")
    assert {item["id"]: item["qtyOnHand"] for item in items} == {
        item["id"]: simulation.get_qty(item) for item in simulation.items
    }
    invoices = await list_all_items(client, "/invoices")
    assert {invoice["id"]: Decimal(invoice["paidAmount"]) for invoice in invoices} == {
        invoice.id: invoice.get_paid_amount() for invoice in simulation.invoices
    }


async def assert_dashboard_agrees(client, simulation):
    today, invoices = simulation.today, simulation.invoices
    dashboard = await get_json(client, "/dashboard")
    assert Decimal(dashboard["monthSales"]) == sum_sales(invoices, today.replace(day=1), today)
    assert Decimal(dashboard["unpaidInvoiceTotal"]) == sum_balances(invoices, today)
    days = [today - timedelta(offset) for offset in range(29, -1, -1)]
    assert [Decimal(point["total"]) for point in dashboard["dailySales"]] == [
        sum_sales(invoices, day, day) for day in days
    ]


async def assert_reports_agree(client, simulation, from_date, to_date):
    period = {"from": str(from_date), "to": str(to_date)}
    for report_type in ("sales-by-dealer", "sales-by-product"):
        totals = await get_report_totals(client, report_type, **period)
        assert Decimal(totals["salesTotal"]) == sum_sales(simulation.invoices, from_date, to_date)

    receivables = await get_report_totals(client, "outstanding-receivables", **period)
    balance = Decimal(receivables.pop("balance"))
    assert balance == sum(map(Decimal, receivables.values()))
    assert balance == sum_balances(simulation.invoices, to_date)

    valuation = await get_report_totals(client, "inventory-valuation", **period)
    assert Decimal(valuation["stockValue"]) == sum(
        simulation.get_qty(item, to_date) * Decimal(item["product"]["unitPrice"])
        for item in simulation.items
    )


async def assert_statements_agree(client, simulation, from_date, to_date):
    period = {"from": str(from_date), "to": str(to_date)}
    for dealer in simulation.dealers:
        invoices = [invoice for invoice in simulation.invoices if invoice.dealer_id == dealer["id"]]
        path = f"/dealers/{dealer['id']}/statement"
        statement = await get_json(client, path, **period)
        entries = await list_all_items(client, path, limit=7, **period)
        balances = [Decimal(statement["openingBalance"])]
        balances += [Decimal(entry["balance"]) for entry in entries]
        amounts = (Decimal(entry["amount"]) for entry in entries)
        opening_balance = sum_balances(invoices, from_date - timedelta(1))
        assert balances == list(accumulate(amounts, initial=opening_balance))
        assert balances[-1] == Decimal(statement["closingBalance"])
        assert balances[-1] == sum_balances(invoices, to_date)


@pytest.mark.parametrize("seed", range(3))
async def test_random_writes_keep_all_figures_in_agreement(client, clock, database, seed):
    generator = random.Random(seed)
    simulation = NetworkSimulation(client, clock, generator)
    await simulation.create_network()
    for _ in range(STEP_COUNT):
        await simulation.run_random_step()

    await assert_records_agree(client, simulation)
    await assert_dashboard_agrees(client, simulation)
    for day_offset in (0, *generator.sample(range(1, 50), 3)):
        to_date = simulation.today - timedelta(day_offset)
        from_date = to_date - timedelta(generator.randint(0, 60))
        await assert_reports_agree(client, simulation, from_date, to_date)
        await assert_statements_agree(client, simulation, from_date, to_date)
    async with database.engine.connect() as connection:
        assert await find_differences(connection) == []
