import pytest
from sqlalchemy import func, literal, select, text
from sqlalchemy.exc import IntegrityError

from spokeline.core.ids import generate_id
from spokeline.core.writes import insert_rows, update_rows
from spokeline.models.catalog import Brand

SELECT_NAMES = select(Brand.name).order_by(Brand.name)


def build_brand(name):
    return {"id": generate_id(), "name": name, "active": True}


async def insert_brands(database, *names):
    async with database.begin() as transaction:
        for name in names:
            await insert_rows(transaction, Brand, [build_brand(name)])


async def test_read_sees_the_queued_writes(database):
    async with database.begin() as transaction:
        await insert_rows(transaction, Brand, [build_brand("Trek")])

        assert await transaction.fetch_rows(SELECT_NAMES) == [("Trek",)]


async def test_update_applies_to_a_row_whose_insert_is_queued(database):
    brand = build_brand("Trek")
    async with database.begin() as transaction:
        await insert_rows(transaction, Brand, [brand])
        await update_rows(transaction, Brand, [brand | {"name": "Giant"}])

        assert await transaction.fetch_rows(SELECT_NAMES) == [("Giant",)]


async def test_insert_can_take_the_name_that_a_queued_update_frees(database):
    brand = build_brand("Trek")
    async with database.begin() as transaction:
        await insert_rows(transaction, Brand, [brand])
        await update_rows(transaction, Brand, [brand | {"name": "Giant"}])
        await insert_rows(transaction, Brand, [build_brand("Trek")])

        assert await transaction.fetch_rows(SELECT_NAMES) == [("Giant",), ("Trek",)]


async def test_read_only_transaction_refuses_a_write(database):
    async with database.begin(read_only=True) as transaction:
        with pytest.raises(RuntimeError, match="cannot insert brands"):
            await insert_rows(transaction, Brand, [build_brand("Trek")])


async def test_commit_raises_the_error_of_a_queued_write(database):
    with pytest.raises(IntegrityError):
        await insert_brands(database, "Trek", "TREK")


async def test_snapshot_hides_a_later_commit(database):
    async with database.begin(read_only=True) as transaction:
        await transaction.start_snapshot()
        await transaction.fetch_rows(SELECT_NAMES)
        await insert_brands(database, "Trek")

        assert await transaction.fetch_rows(SELECT_NAMES) == []


async def test_snapshot_ends_with_its_transaction(database):
    async with database.begin(read_only=True) as transaction:
        await transaction.start_snapshot()
        await transaction.fetch_rows(SELECT_NAMES)
    await insert_brands(database, "Trek")

    async with database.begin(read_only=True) as transaction:
        assert await transaction.fetch_rows(SELECT_NAMES) == [("Trek",)]


@pytest.mark.parametrize("value", ["O'Brien", "100% %s %(q)s $1", "back\\slash'; --", -1])
async def test_inline_value_reaches_postgresql_unchanged(database, value):
    async with database.begin(read_only=True) as transaction:
        assert await transaction.fetch_row(select(literal(value))) == (value,)


async def test_recurring_read_is_prepared_with_its_values(database):
    async with database.begin(read_only=True) as transaction:
        for _ in range(10):
            await transaction.fetch_rows(select(func.lower("Recurring")))

        rows = await transaction.fetch_rows(text("SELECT statement FROM pg_prepared_statements"))

    assert any("lower('Recurring'" in row.statement for row in rows)
