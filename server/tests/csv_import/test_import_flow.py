import pytest
from sqlalchemy import func, select, text

from spokeline.csv_import.service import BATCH_SIZE
from spokeline.csv_import.statistics import MIN_ANALYZED_ROW_COUNT
from spokeline.models.activity import ActivityEvent
from spokeline.models.idempotency import IdempotencyRecord
from tests.support.factories import create_product
from tests.support.imports import get_counts, get_row_errors, import_file, post_import, preview_file
from tests.support.responses import get_field_errors, list_items, list_values, read_json

VALID_FILE = "sku,name,brand,category,unitPrice,taxRatePct\nA1,Bolt,Trek,Parts,1.50,5\n"
PARTLY_INVALID_FILE = VALID_FILE + "B2,,Giant,Parts,-1,5\n"
SPARSE_FILE = "Article,name,price\nA1,,1.50\nB2,Nut,2\n"
DEFAULT_VALUES = {"brand": "Trek", "category": "Parts", "taxRatePct": "8,25", "active": False}
IDEMPOTENCY_HEADERS = {"Idempotency-Key": "import-1"}


async def test_preview_without_required_columns_lists_them_instead_of_row_errors(client):
    preview = await preview_file(client, "products", SPARSE_FILE)

    assert preview["missingFields"] == ["sku", "brand", "category", "taxRatePct"]
    assert preview["rowErrors"] == []
    assert preview["exampleCells"] == {"Article": "A1", "name": "Nut", "price": "1.50"}
    assert preview["columnMapping"]["unitPrice"] == "price"
    assert preview["fields"][5] == {
        "name": "taxRatePct",
        "label": "Tax rate",
        "kind": "percentage",
        "required": True,
        "allowsDefault": True,
        "choices": [],
    }


async def test_import_without_required_columns_is_refused_even_when_skipping(client):
    response = await post_import(
        client, "products", SPARSE_FILE, skipInvalidRows=True, defaultValues=DEFAULT_VALUES
    )

    assert get_field_errors(response) == {"columnMapping.sku": "Choose the column for SKU."}


async def test_mapping_and_default_values_complete_new_rows(client):
    result = await import_file(
        client,
        "products",
        "Article,price\nA1,1.50\n",
        columnMapping={"sku": "Article", "name": "Article"},
        defaultValues=DEFAULT_VALUES,
    )

    [product] = await list_items(client, "/products")
    assert (product["sku"], product["taxRatePct"], product["active"]) == ("A1", "8.25", False)
    assert result["newBrands"] == ["Trek"]


async def test_default_values_empty_cells_and_unmapped_columns_leave_stored_values(client):
    product = await create_product(client)
    content = f"sku,name,price\n{product['sku']},,1\n"

    result = await import_file(
        client, "products", content, columnMapping={"unitPrice": None}, defaultValues=DEFAULT_VALUES
    )

    assert get_counts(result) == (0, 0, 1, 0)
    assert await list_items(client, "/products") == [product]


async def test_unknown_key_in_a_partial_file_is_a_row_error_beside_the_updates(client):
    await create_product(client, sku="A1")

    result = await import_file(client, "products", "sku,price\na1,7\nA2,8\n", skipInvalidRows=True)

    assert get_counts(result) == (0, 1, 0, 1)
    assert "needs: Name, Brand, Category, Tax rate" in get_row_errors(result)[3, None]
    assert result["sampleRows"][0]["changes"] == [
        {"field": "unitPrice", "oldValue": "100.00", "newValue": "7.00"}
    ]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"columnMapping": ["sku"]}, "columnMapping"),
        ({"columnMapping": {"colour": "name"}}, "columnMapping"),
        ({"columnMapping": {"sku": "Absent"}}, "columnMapping.sku"),
        ({"defaultValues": {"sku": "A1"}}, "defaultValues"),
        ({"defaultValues": {"taxRatePct": "high"}}, "defaultValues.taxRatePct"),
        ({"defaultValues": {"taxRatePct": 101}}, "defaultValues.taxRatePct"),
        ({"defaultValues": {"brand": "a\x00"}}, "defaultValues.brand"),
        ({"defaultValues": {"brand": "\ud800"}}, "defaultValues"),
        ({"dryRun": "perhaps"}, "dryRun"),
    ],
)
async def test_invalid_option_is_a_field_error(client, fields, expected_field):
    response = await post_import(client, "products", VALID_FILE, **fields)

    assert list(get_field_errors(response)) == [expected_field]


async def test_one_invalid_row_stops_the_whole_import(client):
    problem = read_json(await post_import(client, "products", PARTLY_INVALID_FILE), 422)

    assert (problem["code"], problem["errorCount"]) == ("invalid_rows", 1)
    assert get_row_errors(problem) == {
        (3, "name"): "This field is required.",
        (3, "unitPrice"): "Must be 0 or more.",
    }
    assert await list_items(client, "/products") == []
    assert await list_items(client, "/brands") == []


async def test_skipping_invalid_rows_imports_only_the_valid_rows_and_their_brands(client):
    result = await import_file(client, "products", PARTLY_INVALID_FILE, skipInvalidRows=True)

    assert get_counts(result) == (1, 0, 0, 1)
    assert await list_values(client, "/products", "sku") == ["A1"]
    assert await list_values(client, "/brands", "name") == ["Trek"]


async def test_row_errors_are_capped_and_the_error_count_is_exact(client):
    content = VALID_FILE + "".join(f"S{index},Nut,Trek,Parts,x,5\n" for index in range(250))

    preview = await preview_file(client, "products", content)

    assert (len(preview["rowErrors"]), preview["errorCount"]) == (200, 250)


async def test_import_larger_than_a_batch_creates_each_row_and_brand_once(client):
    content = VALID_FILE + "".join(f"S{index},Nut,TREK,parts,1,5\n" for index in range(2100))

    await import_file(client, "products", content)

    assert get_counts(await import_file(client, "products", content)) == (0, 0, 2101, 0)
    assert await list_values(client, "/brands", "productCount") == [2101]


async def test_invalid_row_after_written_batches_rolls_them_back(client):
    valid_rows = "".join(f"S{index},Nut,Trek,Parts,1,5\n" for index in range(2 * BATCH_SIZE))

    response = await post_import(client, "products", f"{VALID_FILE}{valid_rows}B2,,Trek,Parts,1,5")

    assert read_json(response, 422)["errorCount"] == 1
    assert await list_items(client, "/products") == []


async def test_key_repeated_in_a_later_batch_is_a_row_error(client):
    valid_rows = "".join(f"S{index},Nut,Trek,Parts,1,5\n" for index in range(2 * BATCH_SIZE))
    content = f"{VALID_FILE}{valid_rows}a1,Bolt,Trek,Parts,2,5"

    result = await import_file(client, "products", content, skipInvalidRows=True)

    assert get_row_errors(result) == {
        (2 * BATCH_SIZE + 3, "sku"): "Row 2 is for the same product. Keep only one."
    }


async def test_rows_that_change_different_columns_keep_their_other_values(client):
    await import_file(client, "products", VALID_FILE + "B2,Nut,Trek,Parts,2.50,5\n")

    await import_file(client, "products", "sku,name,unitPrice\nA1,Axle,\nB2,,9.00\n")

    products = await list_items(client, "/products")
    assert [(item["name"], item["unitPrice"]) for item in products] == [
        ("Axle", "1.50"),
        ("Nut", "9.00"),
    ]


async def test_dry_run_stores_neither_records_nor_its_idempotency_key(client, database):
    await preview_file(client, "products", VALID_FILE, headers=IDEMPOTENCY_HEADERS)

    async with database.begin() as transaction:
        for model in (ActivityEvent, IdempotencyRecord):
            assert await transaction.fetch_row(select(func.count()).select_from(model)) == (0,)
    assert await list_items(client, "/brands") == []


async def test_repeated_idempotency_key_returns_the_first_result(client):
    first = await import_file(client, "products", VALID_FILE, headers=IDEMPOTENCY_HEADERS)
    second = await import_file(client, "products", VALID_FILE, headers=IDEMPOTENCY_HEADERS)

    assert second == first
    assert get_counts(second) == (1, 0, 0, 0)


@pytest.mark.parametrize(
    ("content", "fields"),
    [(VALID_FILE.replace("Bolt", "Nut"), {}), (VALID_FILE, {"defaultValues": {"active": "no"}})],
)
async def test_idempotency_key_with_another_file_or_field_is_refused(client, content, fields):
    await import_file(client, "products", VALID_FILE, headers=IDEMPOTENCY_HEADERS)

    response = await post_import(client, "products", content, headers=IDEMPOTENCY_HEADERS, **fields)

    assert read_json(response, 422)["code"] == "idempotency_key_reused"


async def test_import_records_one_activity_for_all_new_rows(client):
    await import_file(client, "products", PARTLY_INVALID_FILE, skipInvalidRows=True)

    assert await list_values(client, "/activity", "summary") == [
        "Products imported: 1 new, 1 skipped",
        "Brand Trek added",
    ]


async def test_changed_row_records_its_old_and_new_value(client):
    await import_file(client, "products", VALID_FILE)

    await import_file(client, "products", "sku,unitPrice\nA1,2")

    assert await list_values(client, "/activity", "fieldChanges", kind="record_updated") == [
        [{"field": "unitPrice", "oldValue": "1.50", "newValue": "2.00"}]
    ]


async def test_large_import_refreshes_the_planner_statistics(client, database):
    rows = "".join(f"S{index},Nut,Trek,Parts,1,5\n" for index in range(MIN_ANALYZED_ROW_COUNT))

    await import_file(client, "products", VALID_FILE + rows)

    async with database.begin() as transaction:
        statement = text("SELECT reltuples FROM pg_class WHERE oid = 'products'::regclass")
        assert await transaction.fetch_row(statement) == (MIN_ANALYZED_ROW_COUNT + 1,)
