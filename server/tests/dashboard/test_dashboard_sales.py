from decimal import Decimal

import pytest

from tests.support.factories import create_dealer, create_sale
from tests.support.responses import get_json

SALES_OVER_31_DAYS = {
    "2027-06-18T18:00Z": "1.00",
    "2027-06-19T18:00Z": "2.00",
    "2027-07-18T18:00Z": "4.00",
}


@pytest.fixture
def record_sales(client, clock, dealer):
    async def create_sales(amounts_by_timestamp):
        for timestamp, amount in amounts_by_timestamp.items():
            clock.set_time(timestamp)
            await create_sale(client, dealer, amount)

    return create_sales


def get_sales_by_day(dashboard):
    points = dashboard["dailySales"]
    return {point["date"]: point["total"] for point in points if point["total"] != "0.00"}


async def test_sales_belong_to_days_of_the_business_time_zone(client, record_sales):
    await record_sales(
        {"2027-10-01T00:01Z": "10.00", "2027-10-01T16:00Z": "7.00", "2027-10-02T00:01Z": "5.00"}
    )
    dashboard = await get_json(client, "/dashboard")
    assert get_sales_by_day(dashboard) == {"2027-09-30": "10.00", "2027-10-01": "12.00"}
    assert dashboard["currentDate"] == "2027-10-01"
    assert (dashboard["todaySales"], dashboard["monthSales"]) == ("12.00", "12.00")


async def test_chart_covers_30_days(client, record_sales):
    await record_sales(SALES_OVER_31_DAYS)
    dashboard = await get_json(client, "/dashboard")
    days = [point["date"] for point in dashboard["dailySales"]]
    assert (len(days), days[0], days[-1]) == (30, "2027-06-19", "2027-07-18")
    assert get_sales_by_day(dashboard) == {"2027-06-19": "2.00", "2027-07-18": "4.00"}


async def test_chart_equals_the_report_of_its_period(client, record_sales):
    await record_sales(SALES_OVER_31_DAYS)
    points = (await get_json(client, "/dashboard"))["dailySales"]
    period = {"from": points[0]["date"], "to": points[-1]["date"]}
    report = await get_json(client, "/reports/sales-by-dealer", **period)
    assert report["totals"]["salesTotal"] == "6.00"
    assert sum(Decimal(point["total"]) for point in points) == Decimal("6.00")


async def test_chart_on_march_1_includes_january(client, clock, record_sales):
    await record_sales({"2027-01-31T18:00Z": "3.00"})
    clock.set_time("2027-03-01T18:00Z")
    dashboard = await get_json(client, "/dashboard")
    assert get_sales_by_day(dashboard) == {"2027-01-31": "3.00"}
    assert dashboard["previousMonthToDateSales"] == "0.00"


async def test_change_compares_the_same_days_of_last_month(client, record_sales):
    await record_sales(
        {"2027-04-24T18:00Z": "80.00", "2027-04-25T18:00Z": "9.00", "2027-05-24T18:00Z": "70.00"}
    )
    dashboard = await get_json(client, "/dashboard")
    assert dashboard["previousMonthToDateSales"] == "80.00"
    assert dashboard["monthSalesChangePct"] == "-12.50"


async def test_comparison_ends_with_a_shorter_previous_month(client, clock):
    clock.set_time("2027-03-31T18:00Z")
    dashboard = await get_json(client, "/dashboard")
    assert dashboard["previousMonthFrom"] == "2027-02-01"
    assert dashboard["previousMonthTo"] == "2027-02-28"


async def test_top_dealers_are_the_three_largest_with_attainment(client):
    for amount, target in [("10", "0"), ("107", "100"), ("50", "0"), ("20", "60")]:
        await create_sale(client, await create_dealer(client, salesTargetMonthly=target), amount)
    top_dealers = (await get_json(client, "/dashboard"))["topDealers"]
    assert [(item["salesTotal"], item["attainmentPct"]) for item in top_dealers] == [
        ("107.00", "107.00"),
        ("50.00", None),
        ("20.00", "33.33"),
    ]
