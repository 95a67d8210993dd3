"""Validates a row's values with the schema of the resource's form."""

from collections.abc import Callable
from functools import cache
from typing import TypeVar

from pydantic import BaseModel, TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from spokeline.core.errors import FieldError
from spokeline.core.rows import RowValues
from spokeline.core.validation_messages import describe_validation_error
from spokeline.csv_import.source import WHOLE_ROW

ResultT = TypeVar("ResultT")


@cache
def get_partial_adapter(schema: type[BaseModel]) -> TypeAdapter[RowValues]:
    """Return an adapter for any subset of the fields of `schema`, without its model validators."""
    annotations = {name: item.rebuild_annotation() for name, item in schema.model_fields.items()}
    return TypeAdapter(TypedDict("PartialValues", annotations, total=False))  # type: ignore[operator]


def validate_values(
    validate: Callable[[RowValues], ResultT], values: RowValues, errors: dict[str, str]
) -> ResultT:
    """Return `validate(values)`, or raise FieldError with its errors and the earlier `errors`."""
    try:
        result = validate(values)
    except ValidationError as error:
        # A missing value, or a missing id of a reference, is in `errors` already.
        for item in error.errors():
            if item["type"] != "missing":
                name = to_camel(str(item["loc"][0])) if item["loc"] else WHOLE_ROW
                errors[name] = describe_validation_error(item)
    if errors:
        raise FieldError(errors)
    return result
