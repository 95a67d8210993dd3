"""Finds the items on a page of the stock list, whose order no single index has."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true, union_all

from spokeline.core.pagination import (
    PageParameters,
    SortOrder,
    decode_cursor,
    select_id_array,
    select_page_ids,
)
from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem

ITEM_ORDER = SortOrder([Product.search_text, Dealer.search_text, InventoryItem.id])

_JOINS_PRODUCT = Product.id == InventoryItem.product_id
# Materialized, so that it is hashed once and not probed for each of a product's thousand items.
_DEALER_KEYS = select(Dealer.id, Dealer.search_text).cte("dealer_keys").prefix_with("MATERIALIZED")
# Enough to fill a page with a product that two in three dealers stock.
_PROBED_DEALERS_PER_ROW = 1.5


def _select_sorted_ids(
    conditions: Sequence[ColumnElement[bool]], parameters: PageParameters
) -> ColumnElement[Any]:
    """Sort all the items of the products that the page can reach."""
    keys = select(Product.search_text, InventoryItem.dealer_id, InventoryItem.id).where(
        _JOINS_PRODUCT, *conditions
    )
    leading_keys = keys.order_by(Product.search_text).fetch(parameters.limit + 1, with_ties=True)
    if parameters.cursor:
        product_key, _, _ = decode_cursor(parameters.cursor, (str, str, UUID))
        candidates = union_all(
            keys.where(Product.search_text == product_key),
            leading_keys.where(Product.search_text > product_key),
        ).subquery()
    else:
        candidates = leading_keys.subquery()
    order = SortOrder([candidates.c.search_text, _DEALER_KEYS.c.search_text, candidates.c.id])
    return select_page_ids([_DEALER_KEYS.c.id == candidates.c.dealer_id], order, parameters)


def _select_probed_ids(parameters: PageParameters) -> ColumnElement[Any]:
    """Look up the first product at the first dealers. The result begins the first page."""
    product_key = select(func.min(Product.search_text)).correlate(None).scalar_subquery()
    dealers = (
        select(Dealer.id, Dealer.search_text)
        .order_by(Dealer.search_text)
        .limit(int(parameters.limit * _PROBED_DEALERS_PER_ROW) + 2)
        .subquery()
    )
    # LIMIT keeps this a lookup for each dealer. A join would read all the product's items.
    item = (
        select(InventoryItem.id)
        .where(_JOINS_PRODUCT, InventoryItem.dealer_id == dealers.c.id)
        .limit(1)
        .lateral()
    )
    order = SortOrder([Product.search_text, dealers.c.search_text, item.c.id])
    ids = select(item.c.id).select_from(Product).join(dealers, true()).join(item, true())
    return select_id_array(ids.where(Product.search_text == product_key), order, parameters)


def select_item_page_ids(
    conditions: Sequence[ColumnElement[bool]], parameters: PageParameters
) -> ColumnElement[Any]:
    """Return an array of the page's ids in ITEM_ORDER.

    The list opens on an unfiltered page. If its product is widely stocked, probing saves the sort.
    """
    sorted_ids = _select_sorted_ids(conditions, parameters)
    if conditions or parameters.cursor:
        return sorted_ids
    probed_ids = select(_select_probed_ids(parameters).label("ids")).offset(0).subquery()
    full_page_ids = select(probed_ids).where(func.cardinality(probed_ids.c.ids) > parameters.limit)
    return func.coalesce(full_page_ids.scalar_subquery(), sorted_ids)
