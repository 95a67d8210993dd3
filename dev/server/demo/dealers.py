from decimal import Decimal
from functools import partial

from sqlalchemy import select, update

from demo.simulation import DemoDealer, Simulation
from spokeline.auth.passwords import generate_readable_secret, hash_password
from spokeline.core.database import Transaction
from spokeline.core.writes import find_changed_values, lock_row, lock_rows
from spokeline.dealers import service
from spokeline.dealers.schemas import DealerCreate
from spokeline.metrics.balances import select_unpaid_balances
from spokeline.metrics.sales import select_sales_by_dealer
from spokeline.models.accounts import Account
from spokeline.models.dealers import Dealer

OVER_LIMIT_CODES = ("NRT01", "CST04")

_CODE_WITHOUT_PASSWORD = "ATL06"
_SUSPENSION_DAYS = {"MRL05": -74, "PIR06": -19}

# Code, name, city and relative sales volume.
_DEALERS_BY_REGION = {
    "North": [
        ("NRT01", "Northgate Cycles", "Leeds", 9),
        ("SMT02", "Summit Mobility", "Sheffield", 7),
        ("TYN03", "Tyne Bridge Bikes", "Newcastle", 4),
        ("MNS04", "Minster Cycle Works", "York", 4),
        ("MRL05", "Moorland Riders", "Skipton", 3),
        ("CNL06", "Canalside Cycle Co.", "Manchester", 5),
        ("FEL07", "Fell & Fork", "Kendal", 3),
    ],
    "South": [
        ("HRB01", "Harbour Wheels", "Southampton", 8),
        ("DWN02", "Downland Bicycles", "Winchester", 4),
        ("CAF03", "Café Vélo", "Brighton", 4),
        ("CST04", "Coastline E-Bikes", "Bournemouth", 6),
        ("SPR05", "Spires Cycle Store", "Oxford", 5),
        ("PIR06", "Pier Street Pedals", "Worthing", 3),
    ],
    "East": [
        ("EST01", "Eastfield Bikes", "Norwich", 7),
        ("FEN02", "Fenland Freewheel", "Ely", 3),
        ("GRN03", "Granta Cycle House", "Cambridge", 5),
        ("ORW04", "Orwell Road Cycles", "Ipswich", 3),
        ("STP05", "Steep Hill Spokes", "Lincoln", 3),
    ],
    "West": [
        ("RVR01", "River Velo", "Bristol", 7),
        ("CRS02", "Crescent Cycles", "Bath", 4),
        ("TOR03", "Tor Trail Centre", "Exeter", 4),
        ("SVN04", "Severn Chain & Gear", "Gloucester", 3),
        ("BAE05", "Beiciau'r Bae", "Cardiff", 4),
        ("ATL06", "Atlantic Cycle Hire and Sales", "Truro", 3),
    ],
}


async def _set_passwords(transaction: Transaction) -> None:
    """All share the hash of one discarded secret, because bcrypt would slow the seed."""
    password_hash = await hash_password(generate_readable_secret())
    account_ids = select(Dealer.auth_uid).where(Dealer.code != _CODE_WITHOUT_PASSWORD)
    await transaction.execute(
        update(Account).where(Account.id.in_(account_ids)).values(password_hash=password_hash)
    )


async def create_dealers(simulation: Simulation, transaction: Transaction) -> None:
    rows = [(region, *row) for region, group in _DEALERS_BY_REGION.items() for row in group]
    dealers = [
        DealerCreate(
            code=code,
            name=name,
            phone=f"01632 960{simulation.random.randrange(1000):03}",
            email=f"{code.lower()}@example.com",
            city=city,
            region=region,
            credit_limit=Decimal(sales_weight * 4000),
            sales_target_monthly=Decimal(sales_weight * 1000),
        )
        for region, code, name, city, sales_weight in rows
    ]
    dealer_ids = await service.create_dealers(transaction, dealers)
    await _set_passwords(transaction)
    for dealer_id, (_, code, _, city, sales_weight) in zip(dealer_ids, rows, strict=True):
        simulation.dealers[code] = DemoDealer(dealer_id, code, city, sales_weight)


async def _suspend_dealer(dealer: DemoDealer, transaction: Transaction) -> None:
    stored = await lock_row(transaction, Dealer, service.SELECT_STORED_DEALERS, dealer.id)
    await service.update_dealers(transaction, [(stored, {"status": "suspended"})])
    dealer.active = False


def schedule_suspensions(simulation: Simulation) -> None:
    for code, day in _SUSPENSION_DAYS.items():
        simulation.schedule_action(day, partial(_suspend_dealer, simulation.dealers[code]))


async def fit_targets_and_limits(simulation: Simulation, transaction: Transaction) -> None:
    """Set targets near recent sales, and limits that only OVER_LIMIT_CODES exceed."""
    recent_sales = select_sales_by_dealer(simulation.get_date(-59), simulation.get_date(0))
    sales = {
        row.dealer_id: row.sales_total for row in await transaction.fetch_rows(select(recent_sales))
    }
    balances = {
        row.dealer_id: row.unpaid_balance
        for row in await transaction.fetch_rows(select(select_unpaid_balances()))
    }
    edits = []
    for stored in await lock_rows(transaction, Dealer, service.SELECT_STORED_DEALERS):
        monthly_sales = int(sales.get(stored.id, 0)) // 2
        target = max(3000, round(monthly_sales * simulation.random.uniform(0.85, 1.15), -3))
        balance = int(balances.get(stored.id, 0))
        if stored.code in OVER_LIMIT_CODES:
            credit_limit = balance * 9 // 10_000 * 1000
        else:
            credit_limit = max(stored.credit_limit, (balance // 5000 + 2) * 5000)
        changes = {"sales_target_monthly": target, "credit_limit": credit_limit}
        edit = DealerCreate.model_validate(stored._asdict() | changes)
        edits.append((stored, find_changed_values(stored, edit)))
    await service.update_dealers(transaction, edits)
