import pytest

from tests.support.imports import get_counts, get_row_errors, import_file, post_import, preview_file
from tests.support.responses import get_field_errors, list_items, read_json

HEADER = "sku,name,brand,category,unitPrice,taxRatePct,active\n"
FIRST_ROW = "A1,Vélo “Köln”,Trek,Bikes,1234.50,8.25,yes\n"
SECOND_ROW = "B2,Bolt,Trek,Parts,0.50,0,no\n"
CLEAN_FILE = HEADER + FIRST_ROW + SECOND_ROW
DEFAULT_VALUES = {"brand": "Trek", "category": "Parts", "taxRatePct": "0"}

FILE_FORMS = {
    "clean": CLEAN_FILE,
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "utf-8 with a BOM": CLEAN_FILE.encode("utf-8-sig"),
    "utf-16 little endian": ("\ufeff" + CLEAN_FILE.replace(",", "\t")).encode("utf-16-le"),
    "utf-16 big endian": ("\ufeff" + CLEAN_FILE).encode("utf-16-be"),
    "windows-1252": CLEAN_FILE.encode("cp1252"),
    "crlf": CLEAN_FILE.replace("\n", "\r\n"),
    "cr": CLEAN_FILE.replace("\n", "\r"),
    "no final line ending": CLEAN_FILE.rstrip(),
    "title": "Price list, spring; final\nBrand,Trek,,,,,\n\n" + CLEAN_FILE,
    "separator hint": "sep=;\n" + CLEAN_FILE.replace(",", ";"),
    "empty rows": "\n" + CLEAN_FILE.replace("\n", "\n\n,,,,,,\n  \n"),
    "empty columns": "".join(f",{line},,\n" for line in CLEAN_FILE.splitlines()),
    "repeated header": HEADER + FIRST_ROW + HEADER + SECOND_ROW,
    "spaces around values": CLEAN_FILE.replace(",", " \u00a0, ").replace("Bolt", '"Bolt"'),
    "labels as headers": "SKU,NAME,Brand,category,Unit  price (USD),Tax rate %,Active?\n"
    + FIRST_ROW
    + SECOND_ROW,
    "decimal commas": CLEAN_FILE.replace(",", ";").replace(".", ","),
    "thousands separators": CLEAN_FILE.replace("1234.50", '"1,234.50"'),
    "currency and percent signs": CLEAN_FILE.replace("1234.50,8.25", "$1234.50,8.25 %"),
    "yes and no in any case": CLEAN_FILE.replace("yes", "YES").replace(",no", ",False"),
    "text formulas": CLEAN_FILE.replace("A1", '"=""A1"""'),
}


@pytest.mark.parametrize("form", FILE_FORMS)
async def test_file_form_imports_the_same_products_as_a_clean_file(client, form):
    await import_file(client, "products", FILE_FORMS[form])

    fields = ("sku", "name", "brandName", "unitPrice", "taxRatePct", "active")
    products = await list_items(client, "/products")
    assert [tuple(map(product.get, fields)) for product in products] == [
        ("B2", "Bolt", "Trek", "0.50", "0.00", False),
        ("A1", "Vélo “Köln”", "Trek", "1234.50", "8.25", True),
    ]


async def test_semicolon_file_with_commas_in_cells_previews_what_it_imports(client):
    content = "sku;name;price\nA1;Bolt, long;12,50\n"

    preview = await preview_file(client, "products", content, defaultValues=DEFAULT_VALUES)
    await import_file(client, "products", content, defaultValues=DEFAULT_VALUES)

    [product] = await list_items(client, "/products")
    for values in (preview["sampleRows"][0]["values"], product):
        assert (values["name"], values["unitPrice"]) == ("Bolt, long", "12.50")


async def test_mixed_decimal_comma_amounts_keep_their_values(client):
    content = "sku;name;price\nA;A;0,5\nB;B;1.234,56\nC;C;€ 2 100,00\n"

    await import_file(client, "products", content, defaultValues=DEFAULT_VALUES)

    prices = [product["unitPrice"] for product in await list_items(client, "/products")]
    assert prices == ["0.50", "1234.56", "2100.00"]


async def test_lone_ambiguous_amount_is_an_error_that_names_row_column_and_cause(client):
    content = "sku;name;Price\nA;A;1,800\n"

    preview = await preview_file(client, "products", content, defaultValues=DEFAULT_VALUES)

    [error] = preview["rowErrors"]
    assert (error["row"], error["field"], error["column"]) == (2, "unitPrice", "Price")
    assert "could be 1800 or 1.8" in error["message"]


async def test_skus_that_differ_by_leading_zeros_are_two_products(client):
    content = "sku,name,price\n0017,A,1\n17,B,1\n"

    await import_file(client, "products", content, defaultValues=DEFAULT_VALUES)

    assert [product["sku"] for product in await list_items(client, "/products")] == ["0017", "17"]


async def test_row_number_counts_titles_and_empty_rows_and_a_multiline_cell_once(client):
    content = 'Title\n\nsku,name,price,note\nA,A,1,"two\nlines"\n\nB,B,free\n'

    preview = await preview_file(client, "products", content, defaultValues=DEFAULT_VALUES)

    assert list(get_row_errors(preview)) == [(6, "unitPrice")]


async def test_row_with_more_cells_than_headers_is_an_error(client):
    content = "sku,name,price\nA,Bolt,12,50\nB,Nut,1\n"

    preview = await preview_file(client, "products", content, defaultValues=DEFAULT_VALUES)

    assert list(get_row_errors(preview)) == [(2, None)]


async def test_code_in_scientific_notation_is_an_error(client):
    content = "sku,name,price\n4.00638E+12,Bolt,1\n"

    preview = await preview_file(client, "products", content, defaultValues=DEFAULT_VALUES)

    assert "lost digits" in get_row_errors(preview)[2, "sku"]


async def test_unknown_headers_under_a_title_are_found(client):
    content = "Preisliste\n\nArtikel;Bezeichnung;Preis;Preis\nA1;Bolzen, lang;1,50;2\n"

    preview = await preview_file(client, "products", content)

    assert preview["headers"] == ["Artikel", "Bezeichnung", "Preis", "Preis (column 4)"]


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b"PK\x03\x04\x14\x00", "Save it as CSV"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "Save it as CSV"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x81", "not readable text"),
        (b"", "empty"),
        (HEADER, "no rows"),
        (HEADER + 'A1,"Bolt\n' + SECOND_ROW, "Row 2 has a quotation mark"),
        (HEADER + "x" * 200_000, "Row 2 has a cell that is too long"),
        ("sku,name" + ",x" * 200 + "\nA,A\n", "more than 200 columns"),
        ("sku,name\n" + "A,A\n" * 50_001, "more than 50,000 rows"),
    ],
    ids=["xlsx", "xls", "image", "empty", "header", "quote", "cell", "columns", "rows"],
)
async def test_unusable_file_is_a_field_error_that_names_the_cause(client, content, expected_text):
    response = await post_import(client, "products", content, dryRun=True)

    assert expected_text in get_field_errors(response)["file"]


async def test_file_of_exactly_50000_rows_is_read(client):
    preview = await preview_file(client, "products", "Title\nsku,name\n" + "A,A\n" * 50_000)

    assert get_counts(preview) == (0, 0, 0, 50_000)


async def test_file_over_10_mb_is_refused(client):
    response = await post_import(client, "products", b"x" * (10 * 1024 * 1024 + 1))

    assert read_json(response, 413)["code"] == "request_too_large"
