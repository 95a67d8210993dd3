"""Settles a column's convention, such as its decimal mark or date order, from its own cells."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import Any, TypeVar

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class CellError:
    message: str


def find_conventions(interpretations: Iterable[Mapping[str, object]]) -> set[str]:
    """Return the conventions that some cell requires, being valid under no other."""
    return {next(iter(values)) for values in interpretations if len(values) == 1}


def select_values(
    interpretations: Mapping[str, Mapping[str, ValueT]],
    conventions: set[str],
    invalid_message: str,
    describe_ambiguity: Callable[[list[Any]], str],
) -> dict[str, ValueT | CellError]:
    """Select each cell's value among its values by convention, given the column's `conventions`."""
    selected_values: dict[str, ValueT | CellError] = {}
    for cell, values in interpretations.items():
        candidates = list(values.values())
        if not candidates:
            selected_values[cell] = CellError(invalid_message)
        elif candidates[0] == candidates[-1]:
            selected_values[cell] = candidates[0]
        elif len(conventions) == 1:
            selected_values[cell] = values[next(iter(conventions))]
        else:
            selected_values[cell] = CellError(describe_ambiguity(candidates))
    return selected_values
