"""Encodes requests by hand, because an HTTP client refuses or repairs some bad values."""

import copy
import json
from urllib.parse import quote

from tests.bad_input.values import RawJson

_BOUNDARY = "bad-input-boundary"
# httpx refuses a longer URL, as do proxies.
_MAX_URL_VALUE_BYTES = 16_000


def get_value(request, keys):
    value = request
    for key in keys:
        value = value[key] if key == 0 else value.get(key)
        if value is None:
            break
    return value


def replace_value(request, keys, value):
    """Return a copy of `request` that has `value` at `keys`."""
    parent = result = copy.deepcopy(request)
    for key in keys[:-1]:
        parent = parent[key] if key == 0 else parent.setdefault(key, [None])
    parent[keys[-1]] = value
    return result


def _encode_json(value):
    if isinstance(value, dict):
        members = (f"{json.dumps(name)}:{_encode_json(item)}" for name, item in value.items())
        return f"{{{','.join(members)}}}"
    if isinstance(value, list):
        return f"[{','.join(map(_encode_json, value))}]"
    return value if isinstance(value, RawJson) else json.dumps(value)


def _encode_text(value):
    return (value if isinstance(value, str) else _encode_json(value)).encode(errors="surrogatepass")


def _encode_url_value(value):
    return quote(_encode_text(value)[:_MAX_URL_VALUE_BYTES], safe="")


def _encode_form(form):
    if not isinstance(form, dict):
        return _encode_text(form)
    parts = []
    for name, value in form.items():
        file_name = '; filename="import.csv"' if name == "file" else ""
        head = f'--{_BOUNDARY}\r\nContent-Disposition: form-data; name="{name}"{file_name}\r\n\r\n'
        parts.append(head.encode() + _encode_text(value) + b"\r\n")
    return b"".join(parts) + f"--{_BOUNDARY}--\r\n".encode()


def send_request(client, operation, request):
    path = operation.path.format_map(
        {name: _encode_url_value(value) for name, value in request["path"].items()}
    )
    query = "&".join(
        f"{name}={_encode_url_value(item)}"
        for name, value in request["query"].items()
        for item in (value if isinstance(value, list) else [value])
    )
    headers = {name: _encode_text(value) for name, value in request["header"].items()}
    content = None
    if "body" in request:
        headers.setdefault("Content-Type", b"application/json")
        content = _encode_json(request["body"]).encode()
    if "form" in request:
        headers.setdefault("Content-Type", f"multipart/form-data; boundary={_BOUNDARY}".encode())
        content = _encode_form(request["form"])
    return client.request(operation.method, f"{path}?{query}", headers=headers, content=content)
