from tests.support.responses import get_json


async def get_report_totals(client, report_type, **parameters):
    return (await get_json(client, f"/reports/{report_type}", **parameters))["totals"]
