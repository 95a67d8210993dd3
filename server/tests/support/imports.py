import csv
import io
import json

from tests.support.responses import read_json


async def post_import(client, resource, content, *, headers=None, **fields):
    """Upload `content`. Keyword arguments are form fields by their API names."""
    file_bytes = content.encode() if isinstance(content, str) else content
    return await client.post(
        f"/imports/{resource}",
        files={"file": ("import.csv", file_bytes, "text/csv")},
        data={name: json.dumps(value) for name, value in fields.items()},
        headers=headers,
    )


async def import_file(client, resource, content, **fields):
    return read_json(await post_import(client, resource, content, **fields))


async def preview_file(client, resource, content, **fields):
    return await import_file(client, resource, content, dryRun=True, **fields)


def get_counts(result):
    """Return the created, updated, unchanged and error counts."""
    return tuple(result[f"{name}Count"] for name in ("created", "updated", "unchanged", "error"))


def get_row_errors(result):
    return {(error["row"], error["field"]): error["message"] for error in result["rowErrors"]}


def format_csv(rows):
    buffer = io.StringIO()
    writer = csv.DictWriter(buffer, rows[0].keys())
    writer.writeheader()
    writer.writerows(rows)
    return buffer.getvalue()
