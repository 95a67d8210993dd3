"""A request that succeeds for each operation, as a dictionary of locations."""

from tests.support.auth import ADMIN_EMAIL, NEW_PASSWORD
from tests.support.billing import CURRENT_DATE, build_payment_body
from tests.support.clients import ADMIN_PASSWORD
from tests.support.factories import build_dealer_body


def _build_bodies(records, tokens, reset_code):
    dealer_id = records.dealer["id"]
    order = {
        "dealerId": dealer_id,
        "customerId": records.customer["id"],
        "type": "booking",
        "bookingDate": CURRENT_DATE,
        "lines": [{"productId": records.product["id"], "qty": 2}],
    }
    invoice = {
        "dealerId": dealer_id,
        "issueDate": CURRENT_DATE,
        "dueDate": CURRENT_DATE,
        "status": "issued",
        "lines": [{"description": "Service", "qty": 2, "unitPrice": "10000", "taxRatePct": "5"}],
    }
    dealer_payment = build_payment_body("10.00", invoiceIds=[records.invoice["id"]])
    audience = {"audience": "selected", "region": "North", "dealerIds": [dealer_id]}
    return {
        "sign_in": {"email": ADMIN_EMAIL, "password": ADMIN_PASSWORD},
        "refresh_session": tokens,
        "sign_out": tokens,
        "request_password_reset": {"email": ADMIN_EMAIL},
        "reset_password": {"email": ADMIN_EMAIL, "code": reset_code, "newPassword": NEW_PASSWORD},
        "change_password": {"currentPassword": ADMIN_PASSWORD, "newPassword": NEW_PASSWORD},
        "update_profile": {"name": "Ada"},
        "create_dealer": build_dealer_body(),
        "update_dealer": records.dealer,
        "create_brand": {"name": "New brand"},
        "update_brand": records.brand,
        "create_product": records.product | {"sku": "NEW-1"},
        "update_product": records.product,
        "create_inventory_item": records.item | {"productId": records.unstocked_product["id"]},
        "update_inventory_item": records.item,
        "adjust_stock": {
            "delta": -1,
            "reason": "transfer",
            "counterpartDealerId": records.other_dealer["id"],
        },
        "create_customer": records.customer,
        "update_customer": records.customer,
        "create_order": order,
        "preview_order": order,
        "update_order": order | {"updatedAt": records.pending_order["updatedAt"]},
        "transition_order": {"status": "fulfilled"},
        "create_invoice": invoice,
        "preview_invoice": invoice,
        "update_invoice": invoice | {"updatedAt": records.draft_invoice["updatedAt"]},
        "issue_invoice": {},
        "void_invoice": {"reason": "Raised twice"},
        "record_invoice_payment": build_payment_body("10.00"),
        "record_dealer_payment": dealer_payment,
        "preview_dealer_payment": dealer_payment,
        "reverse_payment": {"reason": "Cheque bounced"},
        "create_notification": audience | {"title": "Prices", "body": "New prices apply."},
        "preview_notification": audience,
    }


def _build_path_values(operation, records):
    edits_draft = operation.id in ("update_invoice", "issue_invoice")
    is_transition = operation.id == "transition_order"
    return {
        "dealer_id": records.dealer["id"],
        "brand_id": records.brand["id"],
        "product_id": records.product["id"],
        "item_id": records.item["id"],
        "customer_id": records.customer["id"],
        "order_id": (records.confirmed_order if is_transition else records.pending_order)["id"],
        "invoice_id": (records.draft_invoice if edits_draft else records.invoice)["id"],
        "payment_id": records.payment["id"],
        "notification_id": records.scheduled_notification["id"],
        "resource": "customers",
    }


def build_valid_request(operation, records, tokens, reset_code):
    request = {
        "path": _build_path_values(operation, records),
        "query": {},
        "header": {"Idempotency-Key": "key-1"},
    }
    locations = {request_input.keys[0] for request_input in operation.inputs}
    if "body" in locations:
        request["body"] = _build_bodies(records, tokens, reset_code)[operation.id]
    if "form" in locations:
        request["form"] = {"file": f"dealerCode,name,phone\n{records.dealer['code']},Ana,0113 1"}
    return request
