import itertools
import unicodedata
from collections.abc import Sequence
from functools import partial

from demo.simulation import HISTORY_DAY_COUNT, DemoDealer, Simulation
from spokeline.core.database import Transaction
from spokeline.customers import service
from spokeline.customers.schemas import CustomerCreate

_CUSTOMER_COUNT = 400
_INITIAL_CUSTOMER_COUNT = 336

_GIVEN_NAMES = """
    Aisha Amelia Andrés Arjun Bethan Callum Chloé Daniel Eilidh Elena Emeka Farah Freya George Hana
    Harvey Imogen Isaac Jamal Joanna Kenji Leila Liam Marta Mei Niamh Noah Olivia Omar Priya Rhys
    Rosa Samuel Sofia Tariq Thomas Wanjiru William Yusuf Zoë
"""
_FAMILY_NAMES = """
    Adeyemi Ahmed Bennett Brooks Campbell Chen Clarke Costa Davies Dubois Ellison Fernández Fraser
    Gallagher Gupta Hartley Hughes Ito Jensen Kaur Khan Kowalski Lindqvist MacLeod Mensah Morgan
    Müller Nguyen Novak O'Brien Okafor Patel Reid Rossi Shaw Singh Thornton Walker Whitfield Yilmaz
"""


def _build_email(name: str) -> str:
    local_part = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return local_part.lower().replace(" ", ".").replace("'", "") + "@example.com"


async def _create_customers(
    simulation: Simulation,
    entries: Sequence[tuple[DemoDealer, str, str]],
    transaction: Transaction,
) -> None:
    customers = [
        CustomerCreate(
            dealer_id=dealer.id,
            name=name,
            phone=phone,
            email=_build_email(name) if simulation.random.random() < 0.85 else None,
            city=dealer.city,
        )
        for dealer, name, phone in entries
    ]
    customer_ids = [await service.create_customer(transaction, customer) for customer in customers]
    for (dealer, _, _), customer_id in zip(entries, customer_ids, strict=True):
        dealer.customer_ids.append(customer_id)


async def create_customers(simulation: Simulation, transaction: Transaction) -> None:
    """Create most customers now, and schedule the others over the simulated period."""
    random = simulation.random
    names = list(map(" ".join, itertools.product(_GIVEN_NAMES.split(), _FAMILY_NAMES.split())))
    phones = [f"07700 900{number:03}" for number in random.sample(range(1000), _CUSTOMER_COUNT)]
    dealers = itertools.cycle(simulation.dealers.values())
    entries = list(zip(dealers, random.sample(names, _CUSTOMER_COUNT), phones, strict=False))
    await _create_customers(simulation, entries[:_INITIAL_CUSTOMER_COUNT], transaction)
    for entry in entries[_INITIAL_CUSTOMER_COUNT:]:
        action = partial(_create_customers, simulation, [entry])
        simulation.schedule_action(-random.randrange(HISTORY_DAY_COUNT), action)
