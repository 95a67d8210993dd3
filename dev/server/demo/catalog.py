from decimal import Decimal
from uuid import UUID

from spokeline.catalog.schemas import BrandCreate, ProductCreate
from spokeline.catalog.service import create_brands, create_products
from spokeline.core.database import Transaction

_BIKE_CATEGORIES = {"E-bikes", "Road bikes", "Mountain bikes", "City bikes", "Kids' bikes"}
_DISCONTINUED_NAMES = {"City E-Bike 300", "Wired Computer"}
_INACTIVE_BRAND_NAME = "Oldcastle"

# Brand and category, then each product's price by name.
_PRICES = {
    ("Voltara", "E-bikes"): {
        "City E-Bike 300": "1150",
        "City E-Bike 400": "1400",
        "City E-Bike 500": "1790",
        "Touring E-Bike 625": "2450",
        "Folding E-Bike 20": "1290",
        "Cargo Longtail": "3650",
        "Trail E-MTB 750": "3290",
    },
    ("Kestrane", "Road bikes"): {
        "Endurance AL 54": "1099",
        "Endurance AL 56": "1099",
        "Carbon Race 54": "2899",
        "Carbon Race 56": "2899",
        "Gravel GX M": "1649",
        "Gravel GX L": "1649",
    },
    ("Torvik", "Mountain bikes"): {
        "Ridge Hardtail M": "849",
        "Ridge Hardtail L": "849",
        "Scree 140 M": "2199",
        "Scree 140 L": "2199",
        "Boulder Enduro L": "3099",
    },
    ("Marlowe & Finch", "City bikes"): {
        "Commuter 8": "620",
        "Heritage Step-Through": "545",
        "Hybrid Sport": "699",
        "Belt Drive Urban": "980",
    },
    ("Marlowe & Finch", "Kids' bikes"): {
        "Sparrow Balance Bike": "129",
        "Sparrow 16": "259",
        "Sparrow 24": "379",
    },
    ("Aerolume", "Helmets"): {
        "Aero Helmet S": "100",
        "Aero Helmet M": "100",
        "Aero Helmet L": "100",
        "Trail Helmet M": "84.50",
        "Trail Helmet L": "84.50",
        "Urban Helmet": "59",
        "Junior Helmet": "34.99",
    },
    ("Aerolume", "Electronics"): {
        "Front Light 800": "54.99",
        "Rear Light 150": "29.99",
        "Commuter Light Set": "39.50",
        "GPS Computer": "219",
        "Wired Computer": "24.99",
    },
    ("Cogwright", "Parts"): {
        "11-Speed Chain": "32.50",
        "Cassette 11-34": "68",
        "Hydraulic Brake Set": "189",
        "Disc Brake Pads": "18.75",
        "Alloy Wheelset 700c": "349",
        "Road Tyre 28 mm": "42",
        "Trail Tyre 29 × 2.4": "56",
        "Flat Pedals": "44.90",
        "Comfort Saddle": "49",
    },
    ("Voltara", "Parts"): {"Battery 500 Wh": "529", "Fast Charger": "119"},
    ("Wayfell", "Accessories"): {
        "D-Lock Gold": "64.99",
        "Pannier Pair 40 L": "109",
        "Rear Rack": "45",
        "Mudguard Set": "36.50",
        "Floor Pump": "39.99",
        "Child Seat": "124",
        "Multi-Tool 16": "22.50",
    },
    ("Wayfell", "Clothing"): {
        "Rain Jacket M": "119",
        "Rain Jacket L": "119",
        "Winter Gloves": "34",
        "Padded Shorts M": "69",
        "Padded Shorts L": "69",
    },
}


async def create_catalog(transaction: Transaction) -> tuple[list[UUID], list[UUID]]:
    """Return the ids of the active bikes and those of the other active products."""
    brand_names = list(dict.fromkeys(brand_name for brand_name, _ in _PRICES))
    brands = [BrandCreate(name=name) for name in brand_names]
    brand_ids = dict(zip(brand_names, await create_brands(transaction, brands), strict=True))
    await create_brands(transaction, [BrandCreate(name=_INACTIVE_BRAND_NAME, active=False)])
    products = [
        ProductCreate(
            sku=f"{brand_name[:3].upper()}-{group_number * 100 + number}",
            name=name,
            brand_id=brand_ids[brand_name],
            category=category,
            unit_price=Decimal(price),
            tax_rate_pct=Decimal(5 if category == "Kids' bikes" else 18),
            active=name not in _DISCONTINUED_NAMES,
        )
        for group_number, ((brand_name, category), prices) in enumerate(_PRICES.items(), start=11)
        for number, (name, price) in enumerate(prices.items(), start=1)
    ]
    product_ids = await create_products(transaction, products)
    bike_ids: list[UUID] = []
    accessory_ids: list[UUID] = []
    for product_id, product in zip(product_ids, products, strict=True):
        if product.active:
            (bike_ids if product.category in _BIKE_CATEGORIES else accessory_ids).append(product_id)
    return bike_ids, accessory_ids
