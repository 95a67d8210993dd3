import csv
import io


def read_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


async def get_json(client, path, **parameters):
    return read_json(await client.get(path, params=parameters))


async def list_items(client, path, **parameters):
    return (await get_json(client, path, **parameters))["items"]


async def list_values(client, path, field, **parameters):
    return [item[field] for item in await list_items(client, path, **parameters)]


async def get_csv_rows(client, path, **parameters):
    response = await client.get(path, params=parameters | {"format": "csv"})
    assert response.status_code == 200, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def get_field_errors(response):
    return {error["field"]: error["message"] for error in read_json(response, 422)["errors"]}


async def list_all_items(client, path, **parameters):
    """Follow `nextCursor` to the last page."""
    page = await get_json(client, path, **parameters)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(client, path, **parameters, cursor=page["nextCursor"])
        items += page["items"]
    return items
