"""The date range of a report, a statement or a performance figure. Both ends are included."""

from dataclasses import dataclass
from datetime import date

from pydantic import Field

from spokeline.core.errors import FieldError
from spokeline.core.schemas import Day, Schema

MAX_REPORT_DAY_COUNT = 366


class PeriodParameters(Schema):
    from_date: Day | None = Field(
        default=None, alias="from", description="By default, the first day of the month of `to`."
    )
    to_date: Day | None = Field(default=None, alias="to", description="By default, today.")


class PeriodResponse(Schema):
    from_date: date = Field(alias="from")
    to_date: date = Field(alias="to")


@dataclass(frozen=True)
class Period:
    from_date: date
    to_date: date


def resolve_period(parameters: PeriodParameters, today: date) -> Period:
    to_date = parameters.to_date or today
    from_date = parameters.from_date or to_date.replace(day=1)
    if to_date < from_date:
        raise FieldError({"to": "Choose an end date on or after the start date."})
    return Period(from_date, to_date)


def resolve_report_period(parameters: PeriodParameters, today: date) -> Period:
    period = resolve_period(parameters, today)
    if (period.to_date - period.from_date).days + 1 > MAX_REPORT_DAY_COUNT:
        raise FieldError({"to": f"Choose a range of at most {MAX_REPORT_DAY_COUNT} days."})
    return period
